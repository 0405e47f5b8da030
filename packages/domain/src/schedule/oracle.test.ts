import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { aSchedule, offsetsByIntl, wallClock } from '../testing/fixtures';
import { toStoredFields } from './fields';
import { findClash } from './findRefusal';
import { listOccurrences, nextOccurrence } from './occurrences';
import type { Calendar, IdentifiedSchedule } from './schedule';

// The oracle watches a zone's clock, by Intl, through every ten minutes of a fortnight. It shares no
// code with the rules.

const [STEP, DAY] = [600_000, 86_400_000];
const TIMES = '23:00 23:30 23:50 00:00 00:10 00:20 01:00 01:30 02:00 02:10 02:30 03:00 03:20 12:00';

describe.each([
  ['Asia/Tokyo', '2027-01-11'],
  ['America/New_York', '2027-03-14'],
  ['America/New_York', '2027-11-07'],
  ['Australia/Lord_Howe', '2027-10-03'], // skips half an hour
  ['America/Santiago', '2027-09-05'], // skips the hour after midnight
  ['America/Nuuk', '2027-03-27'], // skips the hour before midnight
  ['America/Havana', '2027-11-07'], // repeats the hour after midnight
])('%s around %s', (zone, middleDate) => {
  const middle = Date.parse(middleDate);
  const dateAt = (day: number) => new Date(middle + day * DAY).toISOString().slice(0, 10);
  const ticks = Array.from({ length: (16 * DAY) / STEP }, (_, n) => middle - 8 * DAY + n * STEP);
  const clock = ticks.map((tick) => wallClock(zone, tick).replace(' ', 'T'));
  const utcOffsets = offsetsByIntl(zone, ticks[0]!, ticks.at(-1)!);

  function runsOf(schedule: IdentifiedSchedule, { holidays, away }: Calendar) {
    if (!schedule.enabled) return [];
    return [-5, -4, -3, -2, -1, 0, 1, 2, 3, 4, 5].map(dateAt).flatMap((date) => {
      const isWeekly = schedule.days.includes(new Date(date).getUTCDay());
      if (!isWeekly && !schedule.dates.includes(date) && schedule.onceOn !== date) return [];
      const usual = `${date}T${schedule.time}`;
      const wall = schedule.moves.find((move) => move.date === date)?.to ?? usual;
      const isHoliday = holidays.includes(date) && !schedule.keptHolidays.includes(date);
      const isSkippedByDate = schedule.skipDates.includes(date);
      const isAway = away !== null && wall >= `${away.from}T12:00` && wall < `${away.to}T12:00`;
      return {
        id: schedule.id,
        type: schedule.type,
        date,
        at: ticks[clock.findIndex((reading) => reading >= wall)]!,
        isPlainWeekly: isWeekly && wall === usual,
        isSkippedByDate,
        willRun: !isSkippedByDate && !isAway && !(schedule.skipHolidays && isHoliday),
      };
    });
  }

  type Run = Pick<IdentifiedSchedule, 'type'> & { at: number };
  const isDuringHeat = (alarm: Run, heater: Run) =>
    alarm.type === 'alarm' && alarm.at < heater.at && alarm.at >= heater.at - 3 * STEP;
  const collide = (a: Run, b: Run) =>
    a.type === b.type ? a.at === b.at : isDuringHeat(a, b) || isDuringHeat(b, a);
  const twoPlainWeeks = ({ type, time, days }: IdentifiedSchedule) =>
    [...days, ...days.map((day) => day + 7)].map((day) => ({
      type,
      at: Date.parse(`1970-01-01T${time}Z`) + day * DAY,
    }));

  const anyDay = fc.integer({ min: -2, max: 2 });
  const anyDates = fc.uniqueArray(anyDay.map(dateAt), { maxLength: 2 }).map((all) => all.sort());
  const anyTime = fc.constantFrom(...TIMES.split(' '));
  const anyMove = fc
    .tuple(anyDay, fc.constantFrom(0, -1, 0, 1), anyTime)
    .map(([day, by, time]) => ({ date: dateAt(day), to: `${dateAt(day + by)}T${time}` }));
  const anySchedule = (id: string) =>
    fc
      .tuple(
        fc.record({
          type: fc.constantFrom('alarm' as const, 'heater' as const),
          time: anyTime,
          enabled: fc.integer({ min: 0, max: 9 }).map((n) => n !== 5),
          moves: fc.uniqueArray(anyMove, { maxLength: 3, selector: ({ date }) => date }),
          skipDates: anyDates,
          skipHolidays: fc.boolean(),
          keptHolidays: anyDates,
        }),
        fc.oneof(
          fc.record({ days: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }) }),
          fc.record({ dates: fc.subarray([-2, -1, 0, 1, 2].map(dateAt), { minLength: 1 }) }),
          fc.record({ onceOn: anyDay.map(dateAt) }),
        ),
      )
      .map(([fields, repeat]) => aSchedule({ id, days: [], ...fields, ...repeat }))
      .map((all) => ({ ...all, moves: all.moves.filter((m) => m.to !== `${m.date}T${all.time}`) }));
  const anyCalendar = fc.record({
    utcOffsets: fc.constant(utcOffsets),
    holidays: anyDates,
    away: fc.option(anyDay.map((day) => ({ from: dateAt(day), to: dateAt(day + 1) }))),
  });
  const anyNow = fc.integer({ min: -500, max: 150 }).map((steps) => middle + steps * STEP);
  const end = middle + 4 * DAY;

  test('runs happen when the clock first reaches the time where they land', () => {
    fc.assert(
      fc.property(anySchedule('a'), anyCalendar, anyNow, (schedule, calendar, now) => {
        const expected = runsOf(schedule, calendar)
          .filter(({ at, willRun }) => willRun && at > now && at < end)
          .map(({ at, date }) => `${at} ${date}`);
        const listRuns = (version: IdentifiedSchedule) =>
          listOccurrences([version], calendar, now + 1, end)
            .filter(({ skip }) => skip === null)
            .map(({ at, date }) => `${at} ${date}`);
        expect(listRuns(schedule)).toEqual(expected.sort());
        // Saving prunes, and must neither lose a run nor add one.
        expect(listRuns({ ...toStoredFields(schedule, utcOffsets, now), id: 'a' })).toEqual(
          expected,
        );
        if (expected[0]) {
          expect(nextOccurrence([schedule], calendar, now)?.at).toBe(parseInt(expected[0]));
        }
      }),
      { numRuns: 200 },
    );
  });

  test('an edit is refused exactly when it makes two runs collide', () => {
    const calendar = { utcOffsets, holidays: [], away: null };
    let refusals = 0;
    fc.assert(
      fc.property(anySchedule('draft'), anySchedule('other'), anyNow, (draft, other, now) => {
        const waiting = [draft, other]
          .flatMap((schedule) => runsOf(schedule, calendar))
          .filter(({ at, isSkippedByDate }) => at > now && !isSkippedByDate);
        const collideOnce = waiting.some(
          (a) =>
            a.id === 'draft' &&
            waiting.some((b) => a !== b && !(a.isPlainWeekly && b.isPlainWeekly) && collide(a, b)),
        );
        const collideWeekly =
          draft.enabled &&
          other.enabled &&
          twoPlainWeeks(draft).some((a) => twoPlainWeeks(other).some((b) => collide(a, b)));
        refusals += Number(collideOnce);
        expect(findClash(draft, [other], utcOffsets, now) !== null).toBe(
          collideOnce || collideWeekly,
        );
      }),
      { numRuns: 800 },
    );
    expect(refusals).toBeGreaterThan(10);
  });
});
