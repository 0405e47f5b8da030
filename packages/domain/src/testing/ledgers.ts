import fc from 'fast-check';

import { sumPoints, tallyOf, type Earning } from '../savings';
import type { AwayRange } from '../schedule';
import { shiftDate } from '../time';

/** 0 is 1 January 2027. */
export const day = (index: number) => shiftDate('2027-01-01', index);

export function anEntry(index: number, points: number, kind: Earning['kind'] = 'sleep'): Earning {
  const marks = { isCorrected: false, replacedShorter: false };
  return { nightOf: day(index), score: 50 + points, points, kind, ...marks };
}

export function tallyOfEntries(
  oldestFirst: Earning[],
  away: AwayRange[] = [],
  provisional: string | null = null,
) {
  const entries = [...oldestFirst].reverse();
  return tallyOf(
    { balance: sumPoints(entries), entries, correctedEmptyNights: [] },
    away,
    provisional,
  );
}

/**
 * A letter a night from 1 January: e earns 30, 0 earns nothing and - is empty; E, O and a are the same
 * while away; n is a lone nap of 45 points, and p a provisional one.
 */
export function tallyFrom(nights: string) {
  const letters = [...nights];
  const entries = letters.flatMap((letter, index) => {
    if ('np'.includes(letter)) return anEntry(index, 45, 'nap');
    return '-a'.includes(letter) ? [] : anEntry(index, 'eE'.includes(letter) ? 30 : 0);
  });
  const away = letters.flatMap((letter, index) =>
    'EOa'.includes(letter) ? { from: day(index), to: day(index + 1) } : [],
  );
  return tallyOfEntries(entries, away, nights.includes('p') ? day(nights.indexOf('p')) : null);
}

/** Letters for `tallyFrom`. */
export const calendars = fc.string({
  unit: fc.constantFrom(...'eeee0-EOan'),
  maxLength: 70,
  size: 'max',
});

/** Oldest first. */
export const ledgers = fc
  .array(fc.option(fc.nat(50)), { maxLength: 400, size: 'max' })
  .map((nights) => nights.flatMap((points, i) => (points === null ? [] : anEntry(i, points))));
