import { expect, test } from 'vitest';

import { aSchedule, calendarOf, TOKYO } from '../testing/fixtures';
import { listShiftedRuns } from './listShiftedRuns';

const once = { days: [], onceOn: '2027-01-12' };

test.each([
  ['06:00', 10, {}, ['2027-01-12 passedOver']],
  ['06:00', 10, once, ['2027-01-12 postponed']],
  ['06:00', 10, { skipDates: ['2027-01-12'] }, []],
  ['05:00', 10, {}, []],
  ['07:00', 7, {}, ['2027-01-12 repeated']],
  ['07:00', 7, once, []],
  ['12:00', -8, {}, ['2027-01-12 repeated']],
])('on a Tuesday at %s in Tokyo, to UTC%i, a 06:30 alarm with %j', (time, hours, fields, told) => {
  const after = calendarOf([{ ...TOKYO[0]!, minutes: hours * 60 }]);
  const now = Date.parse(`2027-01-12T${time}+09:00`);
  const runs = listShiftedRuns([aSchedule(fields)], calendarOf(TOKYO), after, now);
  expect(runs.map(({ date, fate }) => `${date} ${fate}`)).toEqual(told);
});
