import { useEffect } from 'react';

import { useIsForeground } from '@/hooks/useIsForeground';
import { useHasUnsentPlanEdits } from '@/hooks/useOutbox';

import { setUnsentReminder } from './unsentReminder';
import { useNotificationPermission } from './useNotificationChoice';

/** A shut app may not run for hours, so whoever leaves it with a schedule unsent is told. */
export function useUnsentReminder(): void {
  const hasUnsent = useHasUnsentPlanEdits();
  const isForeground = useIsForeground();
  const isAllowed = useNotificationPermission() === 'granted';
  const isDue = hasUnsent && !isForeground && isAllowed;
  useEffect(() => void setUnsentReminder(isDue), [isDue]);
}
