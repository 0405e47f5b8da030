import type { LocalDate } from '../time';
import { MAX_NIGHT_POINTS, sumPoints, type Earning } from './earnings';
import { isGoalNight } from './goal';
import { nightsOfMonth, type SavingsMonth } from './months';
import type { Tally } from './tally';

export type GoalStanding =
  | { kind: 'noGoal' | 'reached' | 'ended' | 'outOfReach' }
  | { kind: 'starting' | 'onPace' | 'behind'; pointsPerNight: number };

export interface MonthProgress {
  nightCount: number;
  total: number;
  /** The running total after each night that has been counted. */
  saved: number[];
  /** Where the total would be after each night of the month on an even way to the goal. */
  pace: number[] | null;
  standing: GoalStanding;
}

interface MonthFacts {
  month: SavingsMonth;
  /** That month's only. */
  entries: readonly Earning[];
  goal: number | null;
  lastNight: LocalDate;
}

function runningTotals(values: number[]): number[] {
  let total = 0;
  return values.map((value) => (total += value));
}

export function monthProgress(
  { month, entries, goal, lastNight }: MonthFacts,
  history: Pick<Tally, 'entries' | 'firstNight' | 'away'>,
): MonthProgress {
  const nights = nightsOfMonth(month);
  const earned = new Map(entries.map(({ nightOf, points }) => [nightOf, points]));
  // Last night may still be on its way, so it counts against the pace only once it has arrived.
  const counted = nights.filter(
    (night) => night < lastNight || entries.some(({ nightOf }) => nightOf >= night),
  );
  const saved = runningTotals(counted.map((night) => earned.get(night) ?? 0));
  const total = sumPoints(entries);
  const chances = runningTotals(nights.map((night) => Number(isGoalNight(night, history))));
  const allChances = chances.at(-1)!;
  const chancesUsed = chances[counted.length - 1] ?? 0;

  function standing(): GoalStanding {
    if (goal === null) return { kind: 'noGoal' };
    if (total >= goal) return { kind: 'reached' };
    if (counted.length === nights.length) return { kind: 'ended' };
    const pointsPerNight = Math.ceil((goal - total) / (allChances - chancesUsed));
    if (pointsPerNight > MAX_NIGHT_POINTS) return { kind: 'outOfReach' };
    if (chancesUsed === 0) return { kind: 'starting', pointsPerNight };
    return { kind: total * allChances >= goal * chancesUsed ? 'onPace' : 'behind', pointsPerNight };
  }

  const hasPace = goal !== null && allChances > 0;
  const pace = hasPace ? chances.map((used) => (goal * used) / allChances) : null;
  return { nightCount: nights.length, total, saved, pace, standing: standing() };
}
