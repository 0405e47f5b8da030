import { SECOND_MS } from '@smart-mattress/domain';
import pLimit from 'p-limit';
import { useEffect } from 'react';

import { useTranslation } from '@/copy';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useHasUnsentPlanEdits } from '@/hooks/useOutbox';
import { notifier } from '@/platform/notifier';

import { useNotificationPermission } from './useNotificationChoice';

const ID = 'unsent';
/** Long enough for a send that is under way to finish. */
const DELAY_MS = 30 * SECOND_MS;

const inTurn = pLimit(1);

/** A shut app sends nothing, so whoever leaves it with a schedule unsent is told. */
export function useUnsentReminder(): void {
  const { t } = useTranslation();
  const hasUnsent = useHasUnsentPlanEdits();
  const isForeground = useIsForeground();
  const isAllowed = useNotificationPermission() === 'granted';
  const isDue = hasUnsent && !isForeground && isAllowed;

  useEffect(() => {
    const words = { title: t('notifications.unsent.title'), body: t('notifications.unsent.body') };
    inTurn(() =>
      isDue
        ? notifier.post({
            id: ID,
            kind: 'unsent',
            ...words,
            path: '/schedules',
            at: Date.now() + DELAY_MS,
          })
        : notifier.cancel(ID),
    ).catch(() => undefined);
  }, [isDue, t]);
}
