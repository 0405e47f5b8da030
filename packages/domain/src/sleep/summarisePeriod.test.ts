import { expect, test } from 'vitest';

import { aSession, nightsOf, onDays, STANDARD } from '../testing/sessions';
import type { SleepSession } from './session';
import { summarisePeriod } from './summarisePeriod';

// These are mornings: 4 January 2027 is a Monday.
const WORK_DAYS = [4, 5, 6, 7, 8];
const WEEKEND = [9, 10];
const summarise = (...sessions: SleepSession[]) => summarisePeriod(nightsOf(...sessions), 420);
const week = (work: string, weekend = work) =>
  summarise(
    ...onDays(WORK_DAYS, work.slice(0, 5), work.slice(6)),
    ...onDays(WEEKEND, weekend.slice(0, 5), weekend.slice(6)),
  );

test('short weeknights and late weekends are measured and named', () => {
  expect(week('01:00 a10 d80 l240', '02:30 a10 d130 l390')).toMatchObject({
    pattern: 'shortThenLate',
    band: 'short',
    shortfallMin: 5 * 100 - 2 * 100,
    nightsAtGoal: 2,
    freeDayShiftMin: 190,
    risings: { steady: 5, all: 7 },
  });
});

test.each([
  ['changingHours', '00:00 l430', '09:00 l430'],
  ['lyingAwake', '00:00 a60 l245 a160', undefined],
  ['shortWeeknights', '01:00 l330', '00:00 l480'],
  ['short', '01:00 l330', undefined],
  ['short', '01:00 a10 l260 a45', undefined],
  ['underGoal', '00:00 l380', undefined],
  ['lateWeekends', '00:00 l430', '01:30 l430'],
  ['slowStarts', '00:00 a40 l440', undefined],
  ['nearGoal', '00:00 l410', undefined],
  ['steady', '00:00 l430', undefined],
])('%s is the pattern of %s, with weekends of %s', (pattern, work, weekend) => {
  expect(week(work, weekend)?.pattern).toBe(pattern);
});

test('night shifts that fall on a weekend are no weekend shift', () => {
  expect(week('00:00 l430', '09:00 l430')?.freeDayShiftMin).toBeNull();
});

test('a holiday counts with the weekend', () => {
  const holiday = aSession('11T02:00', STANDARD, { beforeHoliday: true });
  expect(summarise(...onDays([12, 13], '00:00'), holiday)?.freeDayShiftMin).toBe(120);
});

test('too few nights have no pattern, and missed time is no shortfall', () => {
  expect(summarise(aSession('05T00:00', '-200 l280'))).toMatchObject({
    pattern: 'fewNights',
    shortfallMin: 0,
    nightsAtGoal: 0,
    freeDayShiftMin: null,
  });
  expect(summarise(aSession('05T14:00', 'l90'))).toBeNull();
});
