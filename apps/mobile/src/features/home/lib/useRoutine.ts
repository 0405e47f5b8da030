import { nextOfType, type Routine } from '@smart-mattress/domain';

import { usePlans } from '@/features/schedules/lib/usePlans';
import { useMattress } from '@/hooks/useMattress';
import { useNightIndex } from '@/hooks/useNightIndex';
import { useNow } from '@/hooks/useNow';
import { useSleepGoal } from '@/hooks/useSleepGoal';

/** Its alarm is the one that the sleeper means to get up by, held by the mattress or not. */
export function useRoutine(): Routine {
  const now = useNow();
  const { utcOffsets } = useMattress();
  const nights = useNightIndex().data?.recent ?? [];
  const goalMin = useSleepGoal();
  const plans = usePlans();
  const nextAlarmAt = (plans && nextOfType(plans.wanted, 'alarm', now)?.at) ?? null;
  return { now, utcOffsets, nights, nextAlarmAt, goalMin };
}
