import { expect, test } from 'vitest';

import { dailyAlarm, TOKYO } from '../testing/plans';
import { heldPlan } from './heldPlan';

const device = { ...TOKYO, away: { from: '2027-01-11', to: '2027-01-14' } };

test('the held plan has the zone and away dates that the mattress reported', () => {
  const heldSettings = { utcOffsets: [{ from: '2026-01-01T00:00:00Z', minutes: 0 }], away: null };
  const list: any = { schedules: [dailyAlarm('07:00')], held: [dailyAlarm('06:30')], heldSettings };
  expect(heldPlan(list, device)).toMatchObject({ schedules: list.held, calendar: heldSettings });
});

test('a mattress that has not reported holds nothing', () => {
  expect(heldPlan(undefined, device)).toMatchObject({ schedules: [], calendar: { away: null } });
});
