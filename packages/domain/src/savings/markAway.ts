import type { AwayRange } from '../schedule';

/** How far back nights can be marked. It bounds the number of ranges that an account can have. */
export const MAX_AWAY_MARK_DAYS = 20 * 366;

/** Says afterwards that the nights of a range were spent away, or takes that back. */
export interface AwayMark extends AwayRange {
  isAway: boolean;
}

/** The marked ranges after one more mark. They are oldest first, and never overlap or touch. */
export function markAway(
  ranges: readonly AwayRange[],
  { from, to, isAway }: AwayMark,
): AwayRange[] {
  const start = ranges.find((range) => range.from < from && range.to >= from)?.from ?? from;
  const end = ranges.find((range) => range.from <= to && range.to > to)?.to ?? to;
  const leftOver = [
    { from: start, to: from },
    { from: to, to: end },
  ].filter((range) => range.from < range.to);
  return [
    ...ranges.filter((range) => range.to < from),
    ...(isAway ? [{ from: start, to: end }] : leftOver),
    ...ranges.filter((range) => range.from > to),
  ];
}
