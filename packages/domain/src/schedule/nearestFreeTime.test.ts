import fc from 'fast-check';
import { expect, test } from 'vitest';

import { aSchedule, TOKYO } from '../testing/fixtures';
import { toMinutes, toTimeOfDay } from '../time';
import { findRefusal } from './findRefusal';
import { nearestFreeTime } from './nearestFreeTime';

const MONDAY = Date.parse('2027-01-11T09:00+09:00');
const days = [0, 1, 2, 3, 4, 5, 6];

test.each([
  ['heater', '06:40', '06:30'],
  ['heater', '06:50', '07:01'],
  ['alarm', '06:30', '06:29'],
] as const)('beside a 06:30 alarm, a %s at %s is offered %s', (type, time, offered) => {
  const draft = aSchedule({ type, time, id: 'draft' });
  expect(nearestFreeTime(draft, [aSchedule()], TOKYO, MONDAY)).toBe(offered);
});

test('the offered time is free, and no nearer one is', () => {
  const anySchedule = fc
    .record({
      type: fc.constantFrom('alarm' as const, 'heater' as const),
      time: fc.integer({ min: -6, max: 6 }).map((step) => toTimeOfDay(step * 10)),
      days: fc.subarray(days, { minLength: 4 }),
    })
    .map(aSchedule);
  fc.assert(
    fc.property(anySchedule, fc.array(anySchedule, { maxLength: 4 }), (schedule, saved) => {
      const draft = { ...schedule, id: 'draft' };
      const isFree = (minute: number) =>
        !findRefusal({ ...draft, time: toTimeOfDay(minute) }, saved, TOKYO, MONDAY);
      const offered = toMinutes(nearestFreeTime(draft, saved, TOKYO, MONDAY)!);
      const distance = (minute: number) => Math.abs(minute - toMinutes(draft.time));
      const nearer = [...Array(1440).keys()].filter((each) => distance(each) < distance(offered));
      expect([isFree(offered), nearer.filter(isFree)]).toEqual([true, []]);
    }),
  );
});

test('no time is offered at the limit', () => {
  const five = [1, 2, 3, 4, 5].map((hour) => aSchedule({ time: `0${hour}:00` }));
  expect(nearestFreeTime(aSchedule({ id: 'draft' }), five, TOKYO, MONDAY)).toBeNull();
});

test('at 07:05, a second one-off for 07:06 is offered a time that is still today', () => {
  const first = aSchedule({ days: [], onceOn: '2027-01-11', time: '07:06' });
  const now = Date.parse('2027-01-11T07:05+09:00');
  expect(nearestFreeTime({ ...first, id: 'draft' }, [first], TOKYO, now)).toBe('07:07');
});
