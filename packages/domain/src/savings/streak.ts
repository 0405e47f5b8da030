import type { AwayRange } from '../schedule';
import { daysBetween, shiftDate, type LocalDate } from '../time';
import { awayRangeOn, isFullNightEarning } from './earnings';
import type { Tally } from './tally';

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

function nextNightAtHome(after: LocalDate, away: readonly AwayRange[]): LocalDate {
  let night = shiftDate(after, 1);
  for (let range; (range = awayRangeOn(night, away));) night = range.to;
  return night;
}

function hasGapBetween(earlier: LocalDate, later: LocalDate, away: readonly AwayRange[]): boolean {
  return daysBetween(earlier, later) > 1 && nextNightAtHome(earlier, away) < later;
}

/** `heardUpTo` is the newest night that was over when the mattress last had nothing to upload. */
export function streaksOf({ settled, away }: Tally, heardUpTo: LocalDate | null): Streaks {
  const runs: StreakRun[] = [];
  let current: StreakRun | null = null;
  let previous = '';
  for (const entry of [...settled].reverse()) {
    const { nightOf, points } = entry;
    if (current && hasGapBetween(previous, nightOf, away)) current = null;
    previous = nightOf;
    if (!isFullNightEarning(entry)) continue;
    if (points === 0) {
      if (!awayRangeOn(nightOf, away)) current = null;
    } else if (current) {
      current.nights++;
      current.to = nightOf;
    } else {
      current = { nights: 1, from: nightOf, to: nightOf };
      runs.push(current);
    }
  }
  // A day sleep may still be under way when its night is over, so that night gets one more day.
  const hasLapsed =
    current !== null && heardUpTo !== null && nextNightAtHome(previous, away) < heardUpTo;
  const most = Math.max(...runs.map(({ nights }) => nights));
  return {
    current: hasLapsed ? null : current,
    longest: runs.find(({ nights }) => nights === most) ?? null,
  };
}
