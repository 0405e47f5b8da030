import { SLEEP_GOAL } from '@smart-mattress/domain';

import { useAccount } from './useAccount';

/** Minutes of sleep to aim for each night. It is changed through `accountEdits`. */
export function useSleepGoal(): number {
  return useAccount().data?.sleepGoalMin ?? SLEEP_GOAL.default;
}
