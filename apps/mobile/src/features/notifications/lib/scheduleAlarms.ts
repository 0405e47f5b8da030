import { DEFAULT_SNOOZE_MIN, MINUTE_MS, SECOND_MS, type Instant } from '@smart-mattress/domain';
import pLimit from 'p-limit';

import { i18n } from '@/copy';
import { notifier } from '@/platform/notifier';
import { serverNow } from '@/store/serverClock';

import type { DueAlarms } from './findDueAlarms';

/** iOS keeps 64 scheduled notifications for an app. */
const MAX_SCHEDULED = 60;
/** One this close may just have fired under another id, so it is kept but not added. */
const TOO_CLOSE_MS = 10 * SECOND_MS;

// An id starts with one of these and the alarm's set time. A snooze's ends with when it was pressed.
const ALARM_PREFIX = 'alarm-';
const SNOOZE_PREFIX = 'snooze-';
export const setTimeOf = (id: string): Instant => Number(id.split('-')[1]);
const pressTimeOf = (id: string): Instant => Number(id.split('-')[2]);

/** A tap on a notification with this path brings up the ringing screen. */
export const ALARM_PATH = '/';

const inTurn = pLimit(1);
/** A force stop on Android disarms notifications yet still lists them, so each launch posts anew. */
const posted = new Set<string>();

async function reconcile({ alarms, lastAnsweredAt }: DueAlarms, clockSkew: number): Promise<void> {
  // The id holds all that the notification depends on, so a changed one is replaced.
  const wanted = new Map(
    alarms.slice(0, MAX_SCHEDULED).map(({ at: setAt, notifyAt, label, isHeld }) => {
      const at = notifyAt - Math.round(clockSkew / TOO_CLOSE_MS) * TOO_CLOSE_MS;
      const id = ALARM_PREFIX + [setAt, at, i18n.language, isHeld, label].join('-');
      return [id, { at, label, isHeld }];
    }),
  );
  // The phone's own snooze gives way to a later answer, and to the mattress's snooze.
  const isOvertaken = (pressedAt: Instant): boolean =>
    lastAnsweredAt > pressedAt ||
    alarms.some(({ at, notifyAt }) => notifyAt !== at && notifyAt > pressedAt + TOO_CLOSE_MS);
  const isNeedless = (id: string): boolean =>
    id.startsWith(SNOOZE_PREFIX)
      ? isOvertaken(pressTimeOf(id))
      : id.startsWith(ALARM_PREFIX) && !wanted.has(id);

  const scheduled = await notifier.listScheduled();
  for (const id of scheduled.filter(isNeedless)) await notifier.cancel(id);
  for (const [id, { at, label, isHeld }] of wanted) {
    if ((posted.has(id) && scheduled.includes(id)) || at < Date.now() + TOO_CLOSE_MS) continue;
    const title = label || i18n.t('notifications.alarm.title');
    const body = i18n.t(isHeld ? 'notifications.alarm.body' : 'notifications.alarm.notHeld');
    await notifier.post({ id, kind: 'alarm', title, body, path: ALARM_PATH, at });
    posted.add(id);
  }
}

/** Makes these, in the server's time, the phone's only alarm notifications. Calls run in turn. */
export function scheduleAlarms(due: DueAlarms, clockSkew: number): Promise<void> {
  // The mattress rings whatever happens here, and the next change or launch tries again.
  return inTurn(reconcile, due, clockSkew).catch(() => undefined);
}

export function cancelAlarms(): Promise<void> {
  return scheduleAlarms({ alarms: [], lastAnsweredAt: Infinity }, 0);
}

/** Notifies again after a snooze, even if the mattress never hears of it. */
export function snoozeOnPhone(setAt: Instant, title: string): Promise<void> {
  return notifier.post({
    id: `${SNOOZE_PREFIX}${setAt}-${serverNow()}`,
    kind: 'alarm',
    title,
    body: i18n.t('notifications.alarm.snoozeOver'),
    path: ALARM_PATH,
    at: Date.now() + DEFAULT_SNOOZE_MIN * MINUTE_MS,
  });
}
