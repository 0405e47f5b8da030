import { MAX_NIGHT_POINTS } from './earnings';
import { nightsOfMonth, type SavingsMonth } from './months';
import { isGoalNight, paceOf } from './pace';
import type { Tally } from './tally';

/** Full points on every night of a long month. */
export const MAX_MONTHLY_GOAL = 31 * MAX_NIGHT_POINTS;

const GOAL_STEP = 10;
/** A suggestion asks for a little more than the sleeper already does. */
const STRETCH = 1.05;

/** Holds from its month until the next change. */
export interface GoalChange {
  month: SavingsMonth;
  points: number | null;
}

export function goalIn(month: SavingsMonth, oldestFirst: readonly GoalChange[]): number | null {
  return oldestFirst.filter((change) => change.month <= month).at(-1)?.points ?? null;
}

export function mostPointsIn(month: SavingsMonth): number {
  return nightsOfMonth(month).length * MAX_NIGHT_POINTS;
}

/** Null until the sleeper has a pace. */
export function suggestGoal(month: SavingsMonth, tally: Tally): number | null {
  const nights = nightsOfMonth(month).filter((night) => isGoalNight(night, tally)).length;
  const rounded = Math.ceil((paceOf(tally) * nights * STRETCH) / GOAL_STEP) * GOAL_STEP;
  return Math.min(rounded, nights * MAX_NIGHT_POINTS) || null;
}
