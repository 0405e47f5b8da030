import fc from 'fast-check';
import { expect, test } from 'vitest';

import { toMinutes, toTimeOfDay } from '../time';
import { clockDifference, medianClockTime, typicalClockTime } from './clockTimes';

test('a difference goes the short way round', () => {
  expect(clockDifference(toMinutes('00:10'), toMinutes('23:50'))).toBe(20);
  expect(clockDifference(toMinutes('11:30'), toMinutes('12:10'))).toBe(-40);
});

test.each([
  ['23:50 00:10', '00:00'],
  ['23:00 23:30 09:00', '23:30'],
  ['22:00 00:00 02:00', '00:00'],
  ['23:00 23:10 23:20 09:00 09:10', null],
  ['', null],
])('the typical time of "%s" is %s', (times, expected) => {
  const typical = typicalClockTime(times.split(' ').filter(Boolean).map(toMinutes));
  expect(typical === null ? null : toTimeOfDay(typical)).toBe(expected);
});

test('times within half a day have their ordinary median, wherever on the clock they lie', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(700), { minLength: 1 }), fc.nat(1439), (times, turn) => {
      const sorted = [...times].sort((a, b) => a - b);
      const median = (sorted[(times.length - 1) >> 1]! + sorted[times.length >> 1]!) / 2;
      expect(medianClockTime(times.map((time) => (time + turn) % 1440))).toBe(
        (Math.round(median) + turn) % 1440,
      );
    }),
  );
});
