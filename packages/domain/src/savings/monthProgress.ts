import { shiftDate, type LocalDate } from '../time';
import { MAX_NIGHT_POINTS } from './earnings';
import { mostPointsIn } from './goal';
import { nightsOfMonth, type SavingsMonth } from './months';
import { isGoalNight } from './pace';
import { totalIn, type Tally } from './tally';

export type GoalStanding =
  | { kind: 'noGoal' | 'reached' | 'ended' | 'aboveMonthsMost' | 'outOfReach' }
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

function runningTotals(values: number[]): number[] {
  let total = 0;
  return values.map((value) => (total += value));
}

/** `overNight` is the newest night that is over by the clock. A later one is over once it is settled. */
export function firstOpenNight({ settled }: Tally, overNight: LocalDate): LocalDate {
  const newest = settled[0]?.nightOf ?? overNight;
  return shiftDate(newest > overNight ? newest : overNight, 1);
}

export function monthProgress(
  month: SavingsMonth,
  goal: number | null,
  tally: Tally,
  overNight: LocalDate,
): MonthProgress {
  const nights = nightsOfMonth(month);
  const { entries, points: total } = totalIn(month, tally.months);
  const earned = new Map(entries.map(({ nightOf, points }) => [nightOf, points]));
  const openNight = firstOpenNight(tally, overNight);
  const counted = nights.filter((night) => night < openNight);
  const saved = runningTotals(counted.map((night) => earned.get(night) ?? 0));
  const chances = runningTotals(nights.map((night) => Number(isGoalNight(night, tally))));
  const allChances = chances.at(-1)!;
  const chancesUsed = chances[counted.length - 1] ?? 0;

  function standing(): GoalStanding {
    if (goal === null) return { kind: 'noGoal' };
    if (total >= goal) return { kind: 'reached' };
    if (counted.length === nights.length) return { kind: 'ended' };
    if (goal > mostPointsIn(month)) return { kind: 'aboveMonthsMost' };
    const pointsPerNight = Math.ceil((goal - total) / (allChances - chancesUsed));
    if (pointsPerNight > MAX_NIGHT_POINTS) return { kind: 'outOfReach' };
    if (chancesUsed === 0) return { kind: 'starting', pointsPerNight };
    return { kind: total * allChances >= goal * chancesUsed ? 'onPace' : 'behind', pointsPerNight };
  }

  const hasPace = goal !== null && allChances > 0;
  const pace = hasPace ? chances.map((used) => (goal * used) / allChances) : null;
  return { nightCount: nights.length, total, saved, pace, standing: standing() };
}
