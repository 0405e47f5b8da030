import { expect, test } from 'vitest';

import { aSchedule, calendarOf, TOKYO } from '../testing/fixtures';
import { findRotaEnd, listSilencedAlarms } from './silentMornings';

const MONDAY = Date.parse('2027-01-11T21:00+09:00');

test.each([
  [{}, {}, []],
  [{ skipDates: ['2027-01-12', '2027-01-14'] }, {}, ['2027-01-12 date']],
  [{ skipHolidays: true }, { holidays: ['2027-01-12'] }, ['2027-01-12 holiday']],
  [{}, { away: { from: '2027-01-11', to: '2027-02-20' } }, ['2027-01-12 away']],
])('a weekday alarm with %j under %j is silent on %j', (changes, settings, expected) => {
  const plan = { schedules: [aSchedule(changes)], calendar: { ...calendarOf(TOKYO), ...settings } };
  const silenced = listSilencedAlarms(plan, MONDAY);
  expect(silenced.map(({ date, skip }) => `${date} ${skip}`)).toEqual(expected);
});

test.each([
  [[['12', '14'], ['13']], { date: '2027-01-14', isOver: false }],
  [[['12', '14'], ['30']], null],
  [[['08', '09']], { date: '2027-01-09', isOver: true }],
  [[['01', '02']], null],
  [[['12']], null],
])('shifts on %j of January end %j', (shifts, expected) => {
  const schedules = shifts.map((days) =>
    aSchedule({ days: [], dates: days.map((day) => `2027-01-${day}`) }),
  );
  const end = findRotaEnd({ schedules, calendar: calendarOf(TOKYO) }, MONDAY);
  expect(end && { date: end.date, isOver: end.isOver }).toEqual(expected);
});

test('a rota that reads as off because it ran out is mentioned, unless weekdays have an alarm', () => {
  const rota = aSchedule({ days: [], dates: ['2027-01-09', '2027-01-10'], enabled: false });
  const calendar = calendarOf(TOKYO);
  expect(findRotaEnd({ schedules: [rota], calendar }, MONDAY)?.isOver).toBe(true);
  expect(findRotaEnd({ schedules: [rota, aSchedule()], calendar }, MONDAY)).toBeNull();
});
