import { expect, test } from 'vitest';

import { TOKYO } from '../testing/fixtures';
import { aSession, nightsOf, STANDARD, tokyo } from '../testing/sessions';
import { findLastNight, hasProvisionalPoints, isFullNight } from './night';
import { reportDueAt, sleepHoursOf } from './night';
import type { SleepSession } from './session';

const NIGHT = aSession('10T23:00');
const EVENING_NAP = aSession('11T18:30', 'a5 d25 l60');

test('a night totals its sessions, and takes its hours from those that are not naps', () => {
  const [night] = nightsOf(
    aSession('11T14:00', 'a5 l85'),
    aSession('11T08:30', 'l40'),
    aSession('10T19:00', 'a70'),
    aSession('10T21:00', 'l30', { correction: { excluded: true } }),
    NIGHT,
  );
  expect(night).toMatchObject({
    nightOf: '2027-01-10',
    asleepMin: 432 + 40 + 85,
    napMin: 85,
    main: { score: 95 },
    isCorrected: true,
  });
  expect(sleepHoursOf(night!)).toEqual({ bedtime: 23 * 60, risingTime: 9 * 60 + 10 });
});

test('a nap alone is scored, but is no full night, and is provisional until noon', () => {
  const [night] = nightsOf(EVENING_NAP);
  expect(night).toMatchObject({ main: null, scored: { points: 47 } });
  expect(isFullNight(night!)).toBe(false);
  expect(hasProvisionalPoints(night!, tokyo('12T11:59'))).toBe(true);
  expect(hasProvisionalPoints(night!, tokyo('12T12:00'))).toBe(false);
});

test.each([
  ['a sleep, on getting up', [NIGHT], '11T07:00'],
  ['a day sleep, an hour after it', [aSession('11T09:00')], '11T18:00'],
  ['a nap, at noon', [EVENING_NAP], '12T12:00'],
  [
    'a nap, once a shorter sleep has closed',
    [EVENING_NAP, aSession('12T05:00', 'l50')],
    '12T05:50',
  ],
  ['a sleepless night, at noon', [aSession('10T23:00', 'a480')], '11T12:00'],
])('the report is due for %s', (_, sessions, due) => {
  expect(reportDueAt(nightsOf(...sessions)[0]!)).toBe(tokyo(due));
});

const lastNight = (now: string, ...sessions: SleepSession[]) => {
  const { date, latest } = findLastNight(nightsOf(NIGHT, ...sessions), tokyo(now), TOKYO);
  return [date, latest?.nightOf].map((night) => Number(night?.slice(-2)));
};

test('last night is never a nap, a lie-down, a doze before bed or someone else', () => {
  expect(lastNight('12T02:00', EVENING_NAP)).toEqual([10, 10]);
  expect(lastNight('12T02:00', aSession('11T21:30', 'l10'))).toEqual([10, 10]);
  expect(lastNight('12T13:00', EVENING_NAP)).toEqual([11, 10]);
  expect(lastNight('12T13:00', aSession('11T21:00', 'a70'))).toEqual([11, 10]);
  const guest = aSession('11T23:00', STANDARD, { correction: { excluded: true } });
  expect(lastNight('12T09:00', guest)).toEqual([11, 10]);
});

test('a sleepless night is told once it is over, and an evening sleep at once', () => {
  const sleepless = aSession('11T19:00', 'a200');
  expect(lastNight('12T06:00', sleepless)).toEqual([11, 10]);
  expect(lastNight('12T12:00', sleepless)).toEqual([11, 11]);
  expect(lastNight('11T23:30', aSession('11T15:00'))).toEqual([11, 11]);
});
