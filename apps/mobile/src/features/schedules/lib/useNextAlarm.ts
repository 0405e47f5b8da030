import { nextOfType, type Occurrence } from '@smart-mattress/domain';

import { useHistory } from '@/hooks/useHistory';

import type { Plans } from './plansOf';

/** The next alarm of one of the plans. One that has rung early, in its wake window, is not next. */
export function useNextAlarm(plans: Plans | null, which: 'wanted' | 'held'): Occurrence | null {
  const history = useHistory().data ?? [];
  const next = plans && nextOfType(plans[which], 'alarm', plans.now);
  if (!next) return null;
  const hasRung = history.some(
    ({ scheduleId, at, cause }) =>
      cause === 'stirring' && scheduleId === next.scheduleId && Date.parse(at) === next.at,
  );
  return hasRung ? nextOfType(plans[which], 'alarm', next.at) : next;
}
