import type { SchedulePlan } from '@smart-mattress/domain';

import { useHistory } from '@/hooks/useHistory';
import { useMattress } from '@/hooks/useMattress';

/** Alarms that rang before their set time, and warm-ups that were ended before theirs. */
export function useRunsDoneEarly(): SchedulePlan['doneEarly'] {
  const history = useHistory().data ?? [];
  const { alarm } = useMattress();
  // A warm-up that was cancelled resumes if it is switched on again.
  const ended = history.filter(
    ({ endedAt, outcome }) => endedAt !== null && outcome !== 'cancelled',
  );
  const rungEarly = [...history, ...(alarm ? [alarm] : [])].filter(
    ({ cause }) => cause === 'stirring',
  );
  return [...ended, ...rungEarly].map(({ scheduleId, at }) => ({ scheduleId, at: Date.parse(at) }));
}
