import { SECOND_MS, type Occurrence } from '@smart-mattress/domain';
import pLimit from 'p-limit';

import { i18n } from '@/copy';
import { notifier } from '@/platform/notifier';

/** iOS keeps 64 scheduled notifications for an app. */
const MAX_SCHEDULED = 60;
/** One this close may just have fired under another id, so it is kept but not added. */
const TOO_CLOSE_MS = 10 * SECOND_MS;

const ID_PREFIX = 'alarm-';
/** No other notification has this path, so a tap on one with it is a tap on an alarm's. */
export const ALARM_PATH = '/';

type DueAlarm = Pick<Occurrence, 'at' | 'label'>;

const inTurn = pLimit(1);
/** A force stop on Android disarms notifications yet still lists them, so each launch posts anew. */
const posted = new Set<string>();

async function reconcile(alarms: DueAlarm[], clockSkew: number): Promise<void> {
  // The id holds all that the notification depends on, so a changed one is replaced.
  const wanted = new Map(
    alarms.slice(0, MAX_SCHEDULED).map(({ at: instant, label }) => {
      const at = instant - Math.round(clockSkew / TOO_CLOSE_MS) * TOO_CLOSE_MS;
      return [`${ID_PREFIX}${at}-${i18n.language}${label ? `-${label}` : ''}`, { at, label }];
    }),
  );
  const scheduled = (await notifier.listScheduled()).filter((id) => id.startsWith(ID_PREFIX));
  for (const id of scheduled) if (!wanted.has(id)) await notifier.cancel(id);
  const body = i18n.t('notifications.alarm.body');
  for (const [id, { at, label }] of wanted) {
    if ((posted.has(id) && scheduled.includes(id)) || at < Date.now() + TOO_CLOSE_MS) continue;
    const title = label || i18n.t('notifications.alarm.title');
    await notifier.post({ id, kind: 'alarm', title, body, path: ALARM_PATH, at });
    posted.add(id);
  }
}

/** Makes these, in the server's time, the phone's only alarm notifications. Calls run in turn. */
export function scheduleAlarms(alarms: DueAlarm[], clockSkew = 0): void {
  // The mattress rings whatever happens here, and the next change or launch tries again.
  inTurn(reconcile, alarms, clockSkew).catch(() => undefined);
}
