import type { StampDay } from '@smart-mattress/domain';

import { useTranslation } from '@/copy';

/** Gives "5 of 6 days", out of the days that had a time to get up by. Undefined when none had. */
export function useStampCount(): (days: readonly StampDay[]) => string | undefined {
  const { t } = useTranslation();
  return (days) => {
    const count = days.filter(({ target }) => target !== null).length;
    const stamped = days.filter(({ isStamped }) => isStamped).length;
    return count > 0 ? t('savings.stamps.count', { stamped, count }) : undefined;
  };
}
