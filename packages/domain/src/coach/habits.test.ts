import { expect, test } from 'vitest';

import { aSession, nightsOf, onDays } from '../testing/sessions';
import { keepsShiftHours, liesAwake } from './habits';

const WEEK = [1, 2, 3, 4, 5, 6, 7];
const WAKEFUL = 'a40 l245 a181';

test.each([
  ['no nights', [], false],
  ['exactly 85%', onDays([1], '23:00', 'a60 l340'), false],
  ['84.8%, which shows as 85%', onDays([1], '23:00', 'a61 l340'), true],
  ['one bad night, the last', [...onDays(WEEK, '23:00'), aSession('08T23:00', WAKEFUL)], true],
  ['one good night in a bad week', [...onDays(WEEK, '23:00', WAKEFUL), aSession('08T23:00')], true],
  ['a restless nap', [...onDays(WEEK, '23:00'), aSession('09T14:00', 'a60 l10')], false],
])('lying awake, with %s', (_, sessions, expected) => {
  expect(liesAwake(nightsOf(...sessions))).toBe(expected);
});

test.each([
  ['office hours', onDays(WEEK, '23:00'), false],
  ['late weekends', [...onDays(WEEK, '00:55'), ...onDays([8, 9], '02:40')], false],
  ['a first sleep by day', [...onDays(WEEK, '23:00'), aSession('09T06:00', 'l330')], true],
  ['one sleep by day, a while ago', [aSession('01T09:00'), ...onDays(WEEK, '23:00')], false],
  ['a week off nights', [...onDays([1, 2], '09:00'), ...onDays([3, 4, 5, 6, 7], '23:00')], true],
  ['earlies and lates', [...onDays([1, 2, 3], '20:30'), ...onDays([5, 6, 7], '01:30')], true],
])('shift hours, with %s', (_, sessions, expected) => {
  expect(keepsShiftHours(nightsOf(...sessions))).toBe(expected);
});
