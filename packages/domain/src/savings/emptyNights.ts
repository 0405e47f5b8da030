import type { AwayRange } from '../schedule';
import { daysBetween, shiftDate, type LocalDate } from '../time';
import { awayRangeOn } from './earnings';
import type { Tally } from './tally';

/** Nights in a row that have no entry. Like an away range, it ends on the morning of `to`. */
export interface EmptyNights extends AwayRange {
  away: 'marked' | 'planned' | null;
  /** It is then a single night. */
  isCorrected: boolean;
}

/** The nights after `earlier` and before `later`, newest first, cut where there is something else to say. */
export function listEmptyNights(
  earlier: LocalDate,
  later: LocalDate,
  { away, correctedEmptyNights }: Tally,
  markedAway: readonly AwayRange[],
): EmptyNights[] {
  if (daysBetween(earlier, later) <= 1) return [];
  const first = shiftDate(earlier, 1);
  const corrected = correctedEmptyNights.filter((night) => night > earlier && night < later);
  const cuts = [
    ...away
      .filter(({ from, to }) => from < later && to > first)
      .flatMap(({ from, to }) => [from, to]),
    ...corrected.flatMap((night) => [night, shiftDate(night, 1)]),
  ].filter((date) => date > first && date < later);
  const starts = [...new Set([first, ...cuts])].sort().reverse();

  function awayOn(night: LocalDate): EmptyNights['away'] {
    if (awayRangeOn(night, markedAway)) return 'marked';
    return awayRangeOn(night, away) ? 'planned' : null;
  }

  return starts.map((from, index) => ({
    from,
    to: starts[index - 1] ?? later,
    away: awayOn(from),
    isCorrected: corrected.includes(from),
  }));
}
