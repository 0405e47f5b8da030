import { expect, test } from 'vitest';

import { dailyAlarm, inTokyo, TOKYO } from '../testing/plans';
import { findDifferences } from './findDifferences';

const planAt = (time: string) => ({ schedules: [dailyAlarm(time)], calendar: TOKYO });
const IN_STEP: any = {
  items: [],
  wanted: planAt('06:30'),
  held: planAt('06:30'),
  heldSettings: TOKYO,
  mattress: TOKYO,
  now: inTokyo('2027-01-11T22:00'),
};

test('a mattress that holds the wanted plan has no differences', () => {
  expect(findDifferences(IN_STEP)).toBeNull();
});

test('an alarm that was moved on the phone alone still rings at its old time', () => {
  const old = { at: inTokyo('2027-01-12T06:30') };
  expect(findDifferences({ ...IN_STEP, wanted: planAt('05:00') })).toMatchObject({
    missing: [{ at: inTokyo('2027-01-12T05:00') }],
    leftOver: [old],
    nextHeldAlarm: old,
  });
});

test('an old zone and old away dates count even when the next runs agree', () => {
  const heldSettings = { timeZone: 'Asia/Seoul', away: { from: '2027-06-01', to: '2027-06-03' } };
  expect(findDifferences({ ...IN_STEP, heldSettings })).toMatchObject({
    missing: [],
    oldZone: 'Asia/Seoul',
    hasOldAway: true,
  });
});
