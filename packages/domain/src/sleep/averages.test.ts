import fc from 'fast-check';
import { expect, test } from 'vitest';

import { aSession, nightsOf, onDays } from '../testing/sessions';
import { shiftDate } from '../time';
import { averageNights, usualBefore } from './averages';

test('a nap adds to the sleep of its night, moves no bedtime, and alone enters nothing', () => {
  const naps = onDays([5, 9], '14:00', 'a20 l70');
  expect(averageNights(nightsOf(...onDays([3, 4], '23:00'), ...naps))).toMatchObject({
    nights: 2,
    score: 95,
    asleepMin: 432 + 35,
    efficiency: 90,
    bedtime: 23 * 60,
    risingTime: 7 * 60,
  });
  expect(averageNights(nightsOf(...naps))).toBeNull();
});

test('missed time is neither time awake nor time taken to fall asleep', () => {
  const nights = nightsOf(aSession('03T23:00', '-70 l400'), aSession('04T23:00', 'a20 l380'));
  expect(averageNights(nights)).toMatchObject({ onsetMin: 20, awakeMin: 10, efficiency: 97.5 });
});

test('someone on changing shifts has no usual bedtime', () => {
  const nights = nightsOf(...onDays([1, 2, 3], '23:00'), ...onDays([6, 7, 8], '09:00'));
  expect(usualBefore(nights, '2027-01-10')).toMatchObject({ nights: 6, bedtime: null });
});

test('there is a usual from the fifth full night before', () => {
  const nights = nightsOf(...onDays([1, 2, 3, 4, 5], '23:00'));
  expect(usualBefore(nights, '2027-01-05')).toBeNull();
  expect(usualBefore(nights, '2027-01-06')).toMatchObject({ nights: 5 });
});

test('the usual is that of the last 30 full nights before, in any order', () => {
  const [[good], [poor]] = [nightsOf(aSession('10T23:00')), nightsOf(aSession('10T23:00', 'a300'))];
  const all = Array.from({ length: 40 }, (_, back) => ({
    ...(back >= 4 && back < 34 ? good! : poor!),
    nightOf: shiftDate('2027-01-13', -back),
  }));
  fc.assert(
    fc.property(fc.shuffledSubarray(all, { minLength: all.length }), (shuffled) => {
      expect(usualBefore(shuffled, '2027-01-10')).toMatchObject({ nights: 30, score: 95 });
    }),
    { numRuns: 20 },
  );
});
