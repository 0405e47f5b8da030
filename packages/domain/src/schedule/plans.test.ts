import fc from 'fast-check';
import { expect, test } from 'vitest';

import { aSchedule, calendarOf, TOKYO } from '../testing/fixtures';
import { toMinutes, toTimeOfDay } from '../time';
import { effectOfAway } from './away';
import { comparePlans } from './comparePlans';
import { rearmed, withDatesFixed } from './fields';
import { findRefusal } from './findRefusal';
import { nearestFreeTime } from './nearestFreeTime';
import type { Occurrence } from './occurrences';
import type { IdentifiedSchedule } from './schedule';

const MONDAY = Date.parse('2027-01-11T09:00+09:00');
const days = [0, 1, 2, 3, 4, 5, 6];
const planOf = (...schedules: IdentifiedSchedule[]) => ({ schedules, calendar: calendarOf(TOKYO) });
const told = (runs: Occurrence[]) => runs.map(({ date, type }) => `${date} ${type}`);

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

test('a one-off keeps the date that it has until it is set afresh', () => {
  const once = aSchedule({ days: [], onceOn: '2027-01-09', skipDates: ['2027-01-12'] });
  expect(withDatesFixed(once, TOKYO, MONDAY).onceOn).toBe('2027-01-09');
  expect(withDatesFixed(rearmed(once), TOKYO, MONDAY)).toMatchObject({
    onceOn: '2027-01-12',
    skipDates: [],
  });
});

test('saving lets go of old skips only', () => {
  const alarm = aSchedule({ skipDates: ['2027-01-12', '2027-01-09', '2027-01-10'] });
  expect(withDatesFixed(alarm, TOKYO, MONDAY).skipDates).toEqual(['2027-01-10', '2027-01-12']);
});

test.each([
  ['switched off', { enabled: false }, [], ['2027-01-12 alarm']],
  ['moved', { time: '07:00' }, ['2027-01-12 alarm'], ['2027-01-12 alarm']],
  ['skipped once', { skipDates: ['2027-01-14'] }, [], ['2027-01-14 alarm']],
  ['given Saturdays too', { days: [1, 2, 3, 4, 5, 6] }, ['2027-01-16 alarm'], []],
  ['deleted and restored', { id: 'restored' }, [], []],
])('an alarm that was %s, against a mattress that has not heard', (_, change, missing, left) => {
  const held = aSchedule();
  const difference = comparePlans(planOf({ ...held, ...change }), planOf(held), MONDAY);
  expect([told(difference.missing), told(difference.leftOver)]).toEqual([missing, left]);
});

test('an away range lists what it alone skips, and what runs first after it', () => {
  const alarm = aSchedule({ days, skipDates: ['2027-01-14'] });
  const plan = planOf(alarm, aSchedule({ type: 'heater', time: '22:30', days }));
  const { skipped, resumesWith } = effectOfAway(
    plan,
    { from: '2027-01-12', to: '2027-01-14' },
    MONDAY,
  );
  expect(told(skipped)).toEqual(['2027-01-12 heater', '2027-01-13 alarm', '2027-01-13 heater']);
  expect(told([resumesWith!])).toEqual(['2027-01-14 heater']);
});
