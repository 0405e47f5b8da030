import { expect, test } from 'vitest';

import { BAKER, DAY_SLEEPER, OFFICE, ON_A_ROTA, routineOf } from '../testing/routines';
import { aSession } from '../testing/sessions';
import { dayPartOf } from './dayPartOf';

const UP_AT_TWO = [...OFFICE, aSession('10T23:00', 'a10 l170')];
const AFTER_A_NAP = [...OFFICE, aSession('10T19:00', 'a5 l70')];

test.each([
  ['a new member by day', [], '10T15:00', null, 'up'],
  ['a new member in the evening', [], '10T21:00', null, 'beforeBed'],
  ['the morning', OFFICE, '10T07:05', '11T06:30', 'justUp'],
  ['up before the alarm', OFFICE, '10T07:05', '10T07:30', 'justUp'],
  ['the afternoon', OFFICE, '10T19:59', '11T06:30', 'up'],
  ['the evening', OFFICE, '10T20:00', null, 'beforeBed'],
  ['after an evening nap', AFTER_A_NAP, '10T21:00', null, 'beforeBed'],
  ['the evening before an early flight', OFFICE, '10T18:00', '11T04:00', 'beforeBed'],
  ['still up in the small hours', OFFICE, '11T04:05', null, 'beforeBed'],
  ['on the sofa in a split night', UP_AT_TWO, '11T03:30', null, 'beforeBed'],
  ['a morning with no recording', OFFICE, '11T06:35', '12T06:30', 'up'],
  ['a baker who has just got up', BAKER, '10T03:05', null, 'justUp'],
  ['a baker in the late afternoon', BAKER, '10T17:00', null, 'beforeBed'],
  ['a day sleeper who has just got up', DAY_SLEEPER, '10T17:05', null, 'justUp'],
  ['a day sleeper at work', DAY_SLEEPER, '10T23:00', null, 'up'],
  ['a day sleeper on the way home', DAY_SLEEPER, '11T07:30', null, 'beforeBed'],
  ['a rota’s first night at work', ON_A_ROTA, '10T23:00', '11T16:00', 'up'],
  ['the morning after it', ON_A_ROTA, '11T08:00', '11T16:00', 'beforeBed'],
])('%s', (_, sessions, now, alarm, part) => {
  expect(dayPartOf(routineOf(sessions, now, alarm))).toBe(part);
});
