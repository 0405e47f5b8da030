import { expect, it } from 'vitest';

import { aSession, nightsOf, onDays, tokyo } from '../testing/sessions';
import { toTimeOfDay } from '../time';
import { listStampDays } from './stamps';

/** Up at 07:00 on five mornings. */
const USUAL = onDays([5, 6, 7, 8, 9], '23:00');

/** How the day after the night of 10 January is judged. */
function judge(sessions, alarms: string[], earlier = USUAL) {
  const [{ target, isStamped }] = listStampDays(
    nightsOf(...earlier, ...sessions),
    alarms.map(tokyo),
    '2027-01-10',
    1,
  );
  return [target && `${target.kind} ${toTimeOfDay(target.time)}`, isStamped];
}

it.each([
  [['11T06:30'], 'alarm 06:30', true],
  [['11T06:29'], 'alarm 06:29', false],
  [['11T07:30'], 'alarm 07:30', true],
  [['11T07:31'], 'alarm 07:31', false],
  [['11T06:00', '11T06:45', '11T08:00'], 'alarm 06:45', true],
  [['10T06:00', '11T15:00'], 'usual 07:00', true],
])('up at 07:00 with alarms at %j goes by %s', (alarms, target, isStamped) => {
  expect(judge([aSession('10T23:00')], alarms)).toEqual([target, isStamped]);
});

it('goes by the usual time with no alarm, and by nothing when there is none', () => {
  expect(judge([aSession('10T23:31')], [])).toEqual(['usual 07:00', false]);
  expect(judge([aSession('10T23:00')], [], USUAL.slice(1))).toEqual([null, false]);
  const shifts = [...onDays([1, 2, 3], '23:00'), ...onDays([6, 7, 8], '09:00')];
  expect(judge([aSession('10T23:00')], [], shifts)).toEqual([null, false]);
});

it('stamps a poor night, a split night and a day sleep alike, and ignores a nap', () => {
  expect(judge([aSession('10T23:00', 'a200 l100 a180')], [])).toEqual(['usual 07:00', true]);
  const split = [
    aSession('10T21:00', 'l180'),
    aSession('11T04:00', 'l180'),
    aSession('11T14:00', 'l90'),
  ];
  expect(judge(split, ['11T07:00', '11T15:30'])).toEqual(['alarm 07:00', true]);
  expect(judge([aSession('11T12:10', 'l360')], ['11T18:00'])).toEqual(['alarm 18:00', true]);
  expect(judge([aSession('10T19:00', 'l290')], ['11T00:10'])).toEqual(['alarm 00:10', true]);
  expect(judge([aSession('11T14:00', 'l90')], ['11T15:30'])).toEqual([null, false]);
});
