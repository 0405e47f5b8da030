import type { AwayRange } from '../schedule';
import { shiftDate, type LocalDate } from '../time';
import { awayRangeOn, type Earning } from './earnings';

export interface StreakRun {
  nights: number;
  from: LocalDate;
  to: LocalDate;
}

export interface Streaks {
  current: StreakRun | null;
  /** Of equally long ones, the first. */
  longest: StreakRun | null;
}

export const NO_STREAKS: Streaks = { current: null, longest: null };

/** A night's session has its middle by the next evening, and lasts at most a day. */
const DAYS_UNTIL_NIGHT_IS_OVER = 2;

/** The night that has to earn for the run to go on. */
function nextDueNight({ to }: StreakRun, away: readonly AwayRange[]): LocalDate {
  let night = shiftDate(to, 1);
  for (let range; (range = awayRangeOn(night, away));) night = range.to;
  return night;
}

/** The streaks after one more entry, which is later than all before it. */
export function extendStreaks(
  { current, longest }: Streaks,
  { nightOf, points }: Earning,
  away: readonly AwayRange[],
): Streaks {
  const dueNight = current ? nextDueNight(current, away) : '';
  if (points === 0) return { current: nightOf < dueNight ? current : null, longest };
  const run =
    current && nightOf <= dueNight
      ? { nights: current.nights + 1, from: current.from, to: nightOf }
      : { nights: 1, from: nightOf, to: nightOf };
  return { current: run, longest: run.nights > (longest?.nights ?? 0) ? run : longest };
}

export interface StreakMoment {
  lastNight: LocalDate;
  /** The `nightOf` of the moment when the mattress was last known to have nothing to upload. */
  heardOn: LocalDate | null;
}

/** The streaks as they stand now, from those before the newest entry and that entry. */
export function streaksAt(
  earlier: Streaks,
  newest: Earning | undefined,
  away: readonly AwayRange[],
  { lastNight, heardOn }: StreakMoment,
): Streaks {
  // A poor nap today is not the last word: tonight's sleep will replace it.
  const counts = newest && (newest.points > 0 || newest.nightOf <= lastNight);
  const { current, longest } = counts ? extendStreaks(earlier, newest, away) : earlier;
  const hasLapsed =
    current !== null &&
    heardOn !== null &&
    shiftDate(nextDueNight(current, away), DAYS_UNTIL_NIGHT_IS_OVER) <= heardOn;
  return { current: hasLapsed ? null : current, longest };
}
