import { expect, test } from 'vitest';

import { BAKER, DAY_SLEEPER, OFFICE, ON_A_ROTA, routineOf } from '../testing/routines';
import { aSession, tokyo } from '../testing/sessions';
import { findCheckIn } from './findCheckIn';

const UP_AT_FOUR = [...OFFICE, aSession('10T23:00', 'a10 l290')];
const justUp = (day: number) => ({ date: `2027-01-${day}`, isJustUp: true });
const later = (day: number) => ({ ...justUp(day), isJustUp: false });

test.each([
  ['on getting up', OFFICE, '10T07:01', null, justUp(10)],
  ['at lunch', OFFICE, '10T12:00', null, later(10)],
  ['past midnight', OFFICE, '11T00:30', null, later(10)],
  ['in bed at 04:05', OFFICE, '11T04:05', null, null],
  ['out of bed for a moment at 04:05', UP_AT_FOUR, '11T04:05', null, null],
  ['still up at 05:00', UP_AT_FOUR, '11T05:00', null, justUp(11)],
  ['no recording, before the alarm', OFFICE, '11T06:00', '11T06:30', null],
  ['no recording, after it', OFFICE, '11T06:35', '12T06:30', justUp(11)],
  ['no night yet', [], '11T07:00', null, justUp(11)],
  ['a baker at 03:05', BAKER, '10T03:05', null, justUp(10)],
  ['a day sleeper on getting up', DAY_SLEEPER, '10T17:05', null, justUp(10)],
  ['home from a night shift', ON_A_ROTA, '11T08:00', null, null],
  ['home from a first night shift', OFFICE, '11T08:00', '11T16:00', null],
  ['on the day of linking', [], '01T23:00', null, null],
])('%s', (_, sessions, now, alarm, due) => {
  expect(findCheckIn(routineOf(sessions, now, alarm), tokyo('01T06:00'))).toEqual(due);
});
