import { expect, test } from 'vitest';

import { aSchedule, calendarOf, TOKYO } from '../testing/fixtures';
import { withoutExceptionOn } from './changeRun';
import { listExceptions } from './listExceptions';
import type { IdentifiedSchedule } from './schedule';

const MONDAY = Date.parse('2027-01-11T09:00+09:00');
const told = (schedule: IdentifiedSchedule) =>
  listExceptions(schedule, calendarOf(TOKYO), MONDAY).map(
    (run) => `${run.date} ${run.skip ?? run.time}`,
  );

test('skips and moves are listed until they have passed or are taken back', () => {
  const moves = [{ date: '2027-01-12', to: '2027-01-12T05:30' }];
  const alarm = aSchedule({ moves, skipDates: ['2027-01-11', '2027-01-14'] });
  expect(told(alarm)).toEqual(['2027-01-12 05:30', '2027-01-14 date']);
  expect(told({ ...alarm, ...withoutExceptionOn(alarm, '2027-01-12') })).toEqual([
    '2027-01-14 date',
  ]);
});

test('the skip of a one-off is listed too', () => {
  const once = aSchedule({ days: [], onceOn: '2027-01-12', skipDates: ['2027-01-12'] });
  expect(told(once)).toEqual(['2027-01-12 date']);
});
