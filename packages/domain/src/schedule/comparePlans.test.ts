import { expect, test } from 'vitest';

import { aSchedule, calendarOf, TOKYO } from '../testing/fixtures';
import { effectOfAway } from './away';
import { comparePlans, nextOfType } from './comparePlans';
import type { Occurrence } from './occurrences';
import type { IdentifiedSchedule } from './schedule';

const MONDAY = Date.parse('2027-01-11T09:00+09:00');
const days = [0, 1, 2, 3, 4, 5, 6];
const planOf = (...schedules: IdentifiedSchedule[]) => ({ schedules, calendar: calendarOf(TOKYO) });
const told = (runs: Occurrence[]) => runs.map(({ date, type }) => `${date} ${type}`);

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

test.each([
  ['the alarm itself', { id: 'rung' }, '2027-01-13'],
  ['its undone delete', { wakeWindowMin: 20 as const }, '2027-01-13'],
  ['a new alarm with no wake window', {}, '2027-01-12'],
])('after an early ring, the next run of %s', (_, fields, date) => {
  const [startedAt, at] = ['06:20', '06:30'].map((time) => Date.parse(`2027-01-12T${time}+09:00`));
  const doneEarly = [{ scheduleId: 'rung', type: 'alarm' as const, at, startedAt }];
  const plan = { ...planOf(aSchedule(fields)), doneEarly };
  expect(nextOfType(plan, 'alarm', startedAt)?.date).toBe(date);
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
