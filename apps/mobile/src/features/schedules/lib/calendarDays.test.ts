import { expect, test } from 'vitest';

import { dailyAlarm, inTokyo, TOKYO } from '../testing/plans';
import { firstAlarmOf, isPlainWeek, listCalendarDays, mondayOf } from './calendarDays';

const NOW = inTokyo('2027-01-11T21:00');
const planOf = (...schedules: any[]) => ({ schedules, calendar: TOKYO });

test('of three alarms close together, a day shows the first that rings', () => {
  const plan = planOf(
    dailyAlarm('07:00', { id: 'c' }),
    dailyAlarm('06:30', { id: 'a', skipDates: ['2027-01-13'] }),
    dailyAlarm('06:45', { id: 'b' }),
  );
  const days = listCalendarDays(plan, NOW, '2027-01-11', 3);
  expect(days.map((day) => firstAlarmOf(day)?.time)).toEqual([undefined, '06:30', '06:45']);
});

test('a run moved past midnight is on the day where it lands, and known to its own', () => {
  const moves = [{ date: '2027-01-11', to: '2027-01-12T00:20' }];
  const plan = planOf(dailyAlarm('22:30', { type: 'heater', moves }));
  expect(listCalendarDays(plan, NOW, '2027-01-11', 2)).toMatchObject([
    { runs: [], movedAway: [{ time: '00:20' }] },
    { runs: [{ time: '00:20' }, { time: '22:30' }], movedAway: [] },
  ]);
});

test.each([
  [{}, true],
  [{ skipDates: ['2027-01-17'] }, true],
  [{ skipDates: ['2027-01-18'] }, false],
  [{ days: [], dates: ['2027-01-12'] }, false],
  [{ days: [], dates: ['2027-01-10'] }, true],
])('whether a week with %j is plain: %s', (changes, isPlain) => {
  expect(isPlainWeek(planOf(dailyAlarm('06:30', changes)), NOW)).toBe(isPlain);
});

test('a week runs from Monday to Sunday', () => {
  expect(['2027-01-11', '2027-01-17'].map(mondayOf)).toEqual(['2027-01-11', '2027-01-11']);
});
