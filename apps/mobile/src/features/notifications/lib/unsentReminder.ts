import { SECOND_MS } from '@smart-mattress/domain';
import pLimit from 'p-limit';

import { i18n } from '@/copy';
import { notifier } from '@/platform/notifier';

const ID = 'unsent';
/** Long enough for a send that is under way to finish. */
const DELAY_MS = 30 * SECOND_MS;

const inTurn = pLimit(1);

function postReminder(): Promise<void> {
  return notifier.post({
    id: ID,
    kind: 'unsent',
    title: i18n.t('notifications.unsent.title'),
    body: i18n.t('notifications.unsent.body'),
    path: '/schedules',
    at: Date.now() + DELAY_MS,
  });
}

export function setUnsentReminder(isDue: boolean): Promise<void> {
  return inTurn(() => (isDue ? postReminder() : notifier.cancel(ID))).catch(() => undefined);
}
