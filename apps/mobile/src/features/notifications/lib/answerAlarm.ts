import type { Device } from '@smart-mattress/contract';
import { DEFAULT_SNOOZE_MIN, nextOfType, SECOND_MS, type Instant } from '@smart-mattress/domain';

import { i18n } from '@/copy';
import { alarmStateOf } from '@/features/control/lib/alarmStateOf';
import { runCommand } from '@/features/control/lib/runCommand';
import { heldPlan } from '@/features/schedules/lib/heldPlan';
import { notifier } from '@/platform/notifier';
import type { AlarmButtonPress } from '@/platform/notifier.typings';
import { pause } from '@/store/pause';
import { serverNow } from '@/store/serverClock';
import type { SignedIn } from '@/store/signedIn';

import { ALARM_PATH, setTimeOf, snoozeOnPhone } from './scheduleAlarms';

/** The phone can notify this long before the server hears that the mattress is ringing. */
const REPORT_DELAY_MS = 10 * SECOND_MS;
const FAILURE_ID = 'not-answered';

type Failure = 'offline' | 'laterAlarm' | 'noAnswer';

async function isLaterAlarm(
  { client }: SignedIn,
  device: Device,
  setAt: Instant,
): Promise<boolean> {
  if (device.alarm) return Date.parse(device.alarm.at) > setAt;
  // Older firmware does not say which alarm rings, so any that has come due since may be the one.
  const next = nextOfType(heldPlan(await client('GET /schedules', {}), device), 'alarm', setAt);
  return next !== null && next.at <= serverNow();
}

async function tellMattress(
  signedIn: SignedIn,
  button: AlarmButtonPress['button'],
  setAt: Instant,
): Promise<Failure | null> {
  const device = await signedIn.client('GET /device', {});
  if (!device.online) return 'offline';
  if (alarmStateOf(device, serverNow()) === null) {
    if (Math.abs(serverNow() - setAt) > REPORT_DELAY_MS) return null;
    await pause(SECOND_MS);
    return tellMattress(signedIn, button, setAt);
  }
  if (await isLaterAlarm(signedIn, device, setAt)) return 'laterAlarm';
  const payload = button === 'snooze' ? { snoozeMin: DEFAULT_SNOOZE_MIN } : {};
  const outcome = await runCommand(signedIn.client, { kind: 'stop', payload });
  return outcome === 'acked' ? null : 'noAnswer';
}

/** Stops or snoozes the alarm that a notification was for, and no later one. False if it could not. */
export async function answerAlarm(
  signedIn: SignedIn | null,
  { button, notification }: AlarmButtonPress,
): Promise<boolean> {
  const setAt = setTimeOf(notification.id);
  for (const id of [notification.id, FAILURE_ID]) await notifier.cancel(id);
  if (button === 'snooze') await snoozeOnPhone(setAt, notification.title);
  const failure = signedIn
    ? await tellMattress(signedIn, button, setAt).catch((): Failure => 'noAnswer')
    : 'noAnswer';
  if (failure === null) return true;
  await notifier.post({
    id: FAILURE_ID,
    kind: 'unsent',
    title: i18n.t(`notifications.failed.${button}`),
    body: i18n.t(`notifications.failed.${failure}`),
    path: ALARM_PATH,
  });
  return false;
}
