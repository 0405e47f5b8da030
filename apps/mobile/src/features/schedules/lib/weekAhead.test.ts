import { expect, test } from 'vitest';

import { dailyAlarm, inTokyo, TOKYO } from '../testing/plans';
import { weekAhead } from './weekAhead';

const plan = { schedules: [dailyAlarm('06:30', { skipDates: ['2027-01-13'] })], calendar: TOKYO };

test('the week starts today until today’s last run, and then tomorrow', () => {
  expect(weekAhead(plan, inTokyo('2027-01-11T06:29'))[0].date).toBe('2027-01-11');
  expect(weekAhead(plan, inTokyo('2027-01-11T06:30'))[0].date).toBe('2027-01-12');
});

test('all seven days have their runs, a skipped one included', () => {
  const runs = weekAhead(plan, inTokyo('2027-01-11T22:00')).flatMap((day) => day.runs);
  expect(runs.map(({ minute }) => minute)).toEqual(Array(7).fill(390));
  expect(runs.filter(({ skip }) => skip).map(({ date }) => date)).toEqual(['2027-01-13']);
});
