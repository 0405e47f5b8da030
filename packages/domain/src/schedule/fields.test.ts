import { expect, test } from 'vitest';

import { aSchedule, calendarOf, TOKYO } from '../testing/fixtures';
import { withoutOnceDate, toStoredFields } from './fields';
import { nextOccurrence } from './occurrences';
import { isActive } from './once';
import type { IdentifiedSchedule } from './schedule';

const MONDAY = Date.parse('2027-01-11T09:00+09:00');
const saved = (changes: Partial<IdentifiedSchedule>) => ({
  ...toStoredFields(aSchedule(changes), TOKYO, MONDAY),
  id: 'saved',
});

test('a one-off keeps the date that it has until it is set afresh', () => {
  const once = aSchedule({ days: [], onceOn: '2027-01-09', skipDates: ['2027-01-12'] });
  expect(saved(once).onceOn).toBe('2027-01-09');
  expect(saved(withoutOnceDate(once))).toMatchObject({ onceOn: '2027-01-12', skipDates: [] });
});

test('saving drops past dates, moves and skips, but not a run that was moved into today', () => {
  const lateRun = { date: '2027-01-10', to: '2027-01-11T10:00' };
  const earlyRun = { date: '2027-01-11', to: '2027-01-10T23:00' };
  expect(
    saved({
      days: [],
      dates: ['2027-01-12', '2027-01-08', '2027-01-09', '2027-01-10', '2027-01-11'],
      onceOn: '2027-01-20',
      moves: [earlyRun, lateRun, { date: '2027-01-09', to: '2027-01-10T01:00' }],
      skipDates: ['2027-01-08', '2027-01-12'],
    }),
  ).toMatchObject({
    dates: ['2027-01-10', '2027-01-11', '2027-01-12'],
    onceOn: null,
    moves: [lateRun, earlyRun],
    skipDates: ['2027-01-12'],
  });
});

test('saving drops a move that has no run, or that goes nowhere', () => {
  const saturday = { date: '2027-01-16', to: '2027-01-16T08:00' };
  const sameTime = { date: '2027-01-12', to: '2027-01-12T06:30' };
  expect(saved({ moves: [saturday, sameTime] }).moves).toEqual([]);
});

test('a rota that has run out does not become a one-off for tomorrow', () => {
  const rota = saved(saved({ days: [], dates: ['2027-01-07', '2027-01-08'] }));
  expect(nextOccurrence([rota], calendarOf(TOKYO), MONDAY)).toBeNull();
  expect(isActive(rota, TOKYO, MONDAY)).toBe(false);
});

test('a date that is years ahead is still the next run', () => {
  const far = saved({ days: [], dates: ['2031-05-01'] });
  expect(nextOccurrence([far], calendarOf(TOKYO), MONDAY)?.date).toBe('2031-05-01');
});
