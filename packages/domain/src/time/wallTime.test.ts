import fc from 'fast-check';
import { expect, it } from 'vitest';

import { toIso, toUtcDate } from './dates';
import { toWallTime } from './wallTime';

const instantIn = (first: string, last: string) =>
  fc.integer({ min: Date.parse(first), max: Date.parse(last) });

it('writes a date and a time as the ISO form does', () => {
  const instants = fc.oneof(instantIn('0000-01-01', '9999-12-31'), instantIn('2024', '2030'));
  fc.assert(
    fc.property(instants, (instant) => {
      const [date, time] = [toIso(instant).slice(0, 10), toIso(instant).slice(11, 16)];
      expect(toUtcDate(instant)).toBe(date);
      expect(toWallTime([], instant)).toEqual({ date, time });
    }),
    { numRuns: 2000 },
  );
  expect(() => toUtcDate(NaN)).toThrow(RangeError);
});
