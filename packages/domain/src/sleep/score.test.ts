import fc from 'fast-check';
import { expect, test } from 'vitest';

import { pointsFor, scoreOf } from './score';
import { totalsOf } from './totalsOf';

test.each([
  [480, 432, 108, 10, 95, 45],
  [480, 408, 102, 10, 93, 43],
  [480, 0, 0, 480, 0, 0],
  [480, 240, 0, 60, 25, 0],
  [60, 60, 30, 0, 100, 50],
])('%i in bed, %i asleep, %i deep, onset %i: score %i, %i points', (...row) => {
  const [inBedMin, asleepMin, deepMin, onsetMin, score, points] = row;
  expect(scoreOf({ inBedMin, asleepMin, deepMin, onsetMin })).toBe(score);
  expect(pointsFor(score)).toBe(points);
});

/** The formula over one denominator, in whole numbers, so that a half is exactly a half. */
function exactScore(inBed: number, asleep: number, deep: number, onset: number) {
  const denominator = 9 * inBed * asleep;
  const numerator =
    450 * asleep * asleep +
    9 * inBed * Math.min(30 * asleep, 120 * deep) +
    4 * inBed * asleep * Math.min(45, Math.max(0, 60 - onset));
  return Math.floor((2 * numerator + denominator) / (2 * denominator));
}

test('the score equals exact arithmetic with halves rounded up', () => {
  const wrong = [];
  for (const inBedMin of [60, 300, 450, 480, 540]) {
    for (let asleepMin = 1; asleepMin <= inBedMin; asleepMin++) {
      for (let deepMin = 0; deepMin <= asleepMin / 3; deepMin++) {
        for (const onsetMin of [0, 16, 21, 33, 59, 90]) {
          const night = { inBedMin, asleepMin, deepMin, onsetMin };
          const exact = exactScore(inBedMin, asleepMin, deepMin, onsetMin);
          if (scoreOf(night) !== exact) wrong.push(night);
        }
      }
    }
  }
  expect(wrong).toEqual([]);
});

test('any stages give a score from 0 to 100', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[ald-]{1,300}$/, { size: 'max' }), (stages) => {
      const score = scoreOf(totalsOf(stages));
      return Number.isInteger(score) && score >= 0 && score <= 100;
    }),
  );
});
