import { Cron } from 'croner';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { aSchedule, calendarOf, offsetsByIntl, TOKYO, wallClock } from '../testing/fixtures';
import { DAY_MS, HOUR_MS, MINUTE_MS, toIso, toTimeOfDay } from '../time';
import { listOccurrences, nextOccurrence } from './occurrences';
import { isActive, nextDateWithTime } from './once';

const at = Date.parse;
const YEAR = [at('2027-01-01T00:00Z'), at('2028-01-01T00:00Z')] as const;
const ZONES = [
  'Asia/Tokyo',
  'America/New_York',
  'Europe/London',
  'Australia/Lord_Howe', // moves by half an hour
  'America/Santiago', // at midnight, in the south
  'America/Havana', // repeats the hour after midnight
  'America/Nuuk', // skips the hour before midnight
  'Asia/Beirut',
  'Pacific/Chatham',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
];
const OFFSETS = new Map(ZONES.map((zone) => [zone, offsetsByIntl(zone, ...YEAR)]));
const NEW_YORK = calendarOf(OFFSETS.get('America/New_York')!);

const anyTime = fc.oneof(
  fc.integer({ min: 0, max: 1439 }),
  fc.integer({ min: -8, max: 16 }).map((quarter) => quarter * 15),
);
const anyDays = fc.uniqueArray(fc.integer({ min: 0, max: 6 }), { minLength: 1 });

describe('against oracles that share no code with ours', () => {
  test.each(ZONES)('%s: an alarm rings as the wall clock first reaches its time', (zone) => {
    const offsets = OFFSETS.get(zone)!;
    const changes = offsets.slice(1).map(({ from }) => at(from));
    for (const middle of changes.length > 0 ? changes : [at('2027-06-01T00:00Z')]) {
      // Watches the zone's clock through every minute around the change.
      const minutes = Array.from({ length: 3 * 1440 }, (_, n) => middle + (n - 2160) * MINUTE_MS);
      const clock = minutes.map((instant) => wallClock(zone, instant));
      const dates = [...new Set(clock.map((reading) => reading.slice(0, 10)))];
      fc.assert(
        fc.property(anyTime, anyDays, (minute, days) => {
          const time = toTimeOfDay(minute);
          const expected = dates
            .filter((date) => days.includes(new Date(date).getUTCDay()))
            .map((date) => clock.findIndex((reading) => reading >= `${date} ${time}`))
            .filter((index) => index > 0)
            .map((index) => minutes[index]);
          const schedules = [aSchedule({ time, days })];
          const found = listOccurrences(
            schedules,
            calendarOf(offsets),
            minutes[1]!,
            minutes.at(-1)! + 1,
          );
          expect(found.map((occurrence) => occurrence.at)).toEqual(expected);
        }),
      );
    }
  });

  test('croner finds the same next daytime alarm all year', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...ZONES),
        fc.integer({ min: 5 * 60, max: 21 * 60 }),
        anyDays,
        fc.integer({ min: YEAR[0] / 1000, max: (YEAR[1] - 9 * DAY_MS) / 1000 }),
        (zone, minute, days, second) => {
          const pattern = `${minute % 60} ${Math.floor(minute / 60)} * * ${days.join()}`;
          const expected = new Cron(pattern, { timezone: zone }).nextRun(new Date(second * 1000));
          const alarm = aSchedule({ time: toTimeOfDay(minute), days });
          const next = nextOccurrence([alarm], calendarOf(OFFSETS.get(zone)!), second * 1000);
          expect(next?.at).toBe(expected?.getTime());
        },
      ),
    );
  });
});

test.each([
  ['2027-11-07', 'alarm', '06:30', '11:30', '11:30'],
  ['2027-11-07', 'alarm', '01:30', '05:30', '05:30'],
  ['2027-03-14', 'alarm', '06:30', '10:30', '10:30'],
  ['2027-03-14', 'alarm', '02:30', '07:00', '07:00'],
  ['2027-03-14', 'heater', '03:40', '07:10', '07:40'],
  ['2027-03-14', 'heater', '03:10', '06:40', '07:10'],
] as const)('New York, %s: the %s at %s runs once, %s to %s UTC', (date, type, time, from, to) => {
  const schedule = aSchedule({ type, time, days: [0] });
  expect(listOccurrences([schedule], NEW_YORK, at(date), at(date) + DAY_MS)).toMatchObject([
    { startsAt: at(`${date}T${from}Z`), at: at(`${date}T${to}Z`) },
  ]);
});

test('a heater set for Monday 00:10 starts on Sunday, and is still next while it runs', () => {
  const heater = aSchedule({ type: 'heater', time: '00:10', days: [1] });
  const next = nextOccurrence([heater], calendarOf(TOKYO), at('2027-01-10T23:50+09:00'));
  expect(next).toMatchObject({ date: '2027-01-11', startsAt: at('2027-01-10T23:40+09:00') });
});

test('holidays and skipped dates pass the turn to the next day', () => {
  const calendar = { ...calendarOf(TOKYO), holidays: ['2027-01-11'] };
  const friday = at('2027-01-08T07:00+09:00');
  const nextDate = (changes: object) =>
    nextOccurrence([aSchedule(changes)], calendar, friday)?.date;
  expect(nextDate({})).toBe('2027-01-11');
  expect(nextDate({ skipHolidays: true })).toBe('2027-01-12');
  expect(nextDate({ skipHolidays: true, skipDates: ['2027-01-12'] })).toBe('2027-01-13');
  expect(nextDate({ enabled: false })).toBeUndefined();
});

test('an away range keeps the departure morning and the return evening', () => {
  const days = [0, 1, 2, 3, 4, 5, 6];
  const schedules = [aSchedule({ days }), aSchedule({ type: 'heater', time: '22:30', days })];
  const calendar = { ...calendarOf(TOKYO), away: { from: '2027-01-12', to: '2027-03-01' } };
  const kept = listOccurrences(
    schedules,
    calendar,
    at('2027-01-12T00:00+09:00'),
    at('2027-03-02T00:00+09:00'),
  ).filter(({ skip }) => skip === null);
  expect(kept.map(({ date, type }) => `${date} ${type}`)).toEqual([
    '2027-01-12 alarm',
    '2027-03-01 heater',
  ]);
  expect(nextOccurrence(schedules, calendar, at('2027-01-13'))?.date).toBe('2027-03-01');
});

test('a one-off rings once within a day of saving, and then reads as disabled', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...ZONES),
      anyTime,
      fc.integer({ min: YEAR[0], max: YEAR[1] - 20 * DAY_MS }),
      (zone, minute, now) => {
        const offsets = OFFSETS.get(zone)!;
        const time = toTimeOfDay(minute);
        const once = aSchedule({ time, days: [], onceOn: nextDateWithTime(time, offsets, now) });
        const rings = listOccurrences([once], calendarOf(offsets), now + 1, now + 15 * DAY_MS);
        expect(rings, toIso(now)).toHaveLength(1);
        expect(rings[0]!.at - now).toBeLessThanOrEqual(25 * HOUR_MS);
        expect(isActive(once, offsets, rings[0]!.at - 1)).toBe(true);
        expect(isActive(once, offsets, rings[0]!.at)).toBe(false);
      },
    ),
  );
});
