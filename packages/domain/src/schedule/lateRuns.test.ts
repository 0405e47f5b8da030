import { expect, test } from 'vitest';

import { aSchedule, calendarOf, TOKYO } from '../testing/fixtures';
import { findReplacedRun, nextActiveFrom } from './lateRuns';
import { occurrenceOn } from './occurrences';
import type { IdentifiedSchedule } from './schedule';

const calendar = calendarOf(TOKYO);
const at = (time: string) => Date.parse(`2027-01-11T${time}+09:00`);

test('a run replaces that of the same own date, or the only run of a one-off', () => {
  const moves = [{ date: '2027-01-12', to: '2027-01-11T23:30' }];
  const run = occurrenceOn(aSchedule({ moves }), calendar, '2027-01-12')!;
  const replaced = (changes: Partial<IdentifiedSchedule>) =>
    findReplacedRun(aSchedule(changes), calendar, run)?.date;
  expect(replaced({})).toBe('2027-01-12');
  expect(replaced({ days: [], onceOn: '2027-01-11' })).toBe('2027-01-11');
  expect(replaced({ skipDates: ['2027-01-12'] })).toBeUndefined();
  expect(replaced({ type: 'heater' })).toBeUndefined();
});

test.each([
  ['renamed', {}, { label: 'Work' }, '01:00'],
  ['set for later', {}, { time: '07:00' }, '01:00'],
  ['set for earlier', {}, { time: '06:35' }, '06:40'],
  ['switched on', { enabled: false }, {}, '06:40'],
  ['unskipped', { skipDates: ['2027-01-11'] }, {}, '06:40'],
])('a 06:30 alarm saved at 01:00 and %s at 06:40', (_, before, after, activeFrom) => {
  const [old, changed] = [aSchedule(before), aSchedule(after)];
  expect(nextActiveFrom(at('01:00'), old, changed, calendar, at('06:40'))).toBe(at(activeFrom));
});
