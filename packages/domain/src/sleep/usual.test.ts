import fc from 'fast-check';
import { expect, test } from 'vitest';

import { shiftDate } from '../time';
import { averagesOf, usualOf } from './usual';

const TONIGHT = '2027-01-10';
const TOTALS = {
  inBedMin: 480,
  asleepMin: 432,
  deepMin: 108,
  onsetMin: 10,
  missingMin: 8,
  awakenings: 2,
  cycles: 5,
};
const night = (daysAgo: number, score: number | null) => ({
  ...TOTALS,
  nightOf: shiftDate(TONIGHT, -daysAgo),
  score,
});
const nights = (from: number, count: number, score: number | null) =>
  Array.from({ length: count }, (_, index) => night(from + index, score));

test('an average leaves out what has no score, and missed minutes are not awake', () => {
  expect(averagesOf([night(3, 80), night(2, null), night(1, 90)])).toMatchObject({
    nights: 2,
    score: 85,
    lightMin: 324,
    awakeMin: 40,
  });
  expect(averagesOf([night(1, null)])).toBeNull();
});

test('there is a usual from the fifth scored night before', () => {
  expect(usualOf([...nights(0, 5, 80), ...nights(5, 9, null)], TONIGHT)).toBeNull();
  expect(usualOf(nights(1, 5, 0), TONIGHT)).toMatchObject({ nights: 5, score: 0 });
});

test('the usual is that of the last 30 scored nights before, in any order', () => {
  const all = [
    ...nights(-3, 4, 10),
    ...nights(1, 10, null),
    ...nights(11, 30, 80),
    ...nights(41, 9, 20),
  ];
  fc.assert(
    fc.property(fc.shuffledSubarray(all, { minLength: all.length }), (shuffled) => {
      expect(usualOf(shuffled, TONIGHT)).toMatchObject({ nights: 30, score: 80 });
    }),
  );
});
