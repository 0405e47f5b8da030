import { shiftDate, type LocalDate } from '../time';
import { awayRangeOn, isFullNightEarning, sumPoints } from './earnings';
import type { Tally } from './tally';

const PACE_NIGHTS = 28;

/** Whether points are expected of this night: not before the first entry, and not while away. */
export function isGoalNight(night: LocalDate, tally: Pick<Tally, 'firstNight' | 'away'>): boolean {
  return night >= (tally.firstNight ?? '') && !awayRangeOn(night, tally.away);
}

/**
 * Points a night over the four weeks up to the newest full night. An empty night at home counts as
 * 0, and one that has only a nap is left out.
 */
export function paceOf(tally: Tally): number {
  const newest = tally.settled.findIndex(isFullNightEarning);
  if (newest < 0) return 0;
  const entries = tally.settled.slice(newest, newest + PACE_NIGHTS);
  const weeks = Array.from({ length: PACE_NIGHTS }, (_, back) =>
    shiftDate(entries[0]!.nightOf, -back),
  );
  const counted = weeks.flatMap((night): { points: number }[] => {
    const entry = entries.find(({ nightOf }) => nightOf === night);
    if (entry) return isFullNightEarning(entry) ? [entry] : [];
    return isGoalNight(night, tally) ? [{ points: 0 }] : [];
  });
  return sumPoints(counted) / counted.length;
}
