import fc from 'fast-check';
import { expect, test } from 'vitest';

import { aSchedule, calendarOf, TOKYO } from '../testing/fixtures';
import { DAY_MS, toTimeOfDay } from '../time';
import { findRefusal } from './findRefusal';
import { listOccurrences } from './occurrences';
import type { IdentifiedSchedule } from './schedule';

const MONDAY = Date.parse('2027-01-11T09:00+09:00');
const codeFor = (draft: IdentifiedSchedule, ...saved: IdentifiedSchedule[]) =>
  findRefusal(draft, saved, TOKYO, MONDAY)?.code ?? null;

test.each([
  ['06:30', null],
  ['06:31', 'heater_overlaps_alarm'],
  ['07:00', 'heater_overlaps_alarm'],
  ['07:01', null],
  ['22:30', null],
])('beside a 06:30 alarm, a heater at %s gives %s', (time, code) => {
  expect(codeFor(aSchedule({ type: 'heater', time }), aSchedule())).toBe(code);
});

test('the week is a circle', () => {
  const heater = aSchedule({ type: 'heater', time: '00:10', days: [0] });
  const saturday = aSchedule({ time: '23:50', days: [6] });
  expect(findRefusal(heater, [saturday], TOKYO, MONDAY)).toEqual({
    code: 'heater_overlaps_alarm',
    other: saturday,
    otherRun: null,
  });
  expect(codeFor(saturday, heater)).toBe('heater_overlaps_alarm');
  expect(codeFor(aSchedule({ time: '23:50', days: [0] }), heater)).toBeNull();
});

test('the limit counts disabled items, but not the one being edited or the other type', () => {
  const five = [1, 2, 3, 4, 5].map((hour) => aSchedule({ time: `0${hour}:00`, enabled: false }));
  expect(codeFor(aSchedule(), ...five)).toBe('schedule_limit');
  expect(codeFor({ ...five[0]!, enabled: true }, ...five)).toBeNull();
  expect(codeFor(aSchedule({ type: 'heater' }), ...five)).toBeNull();
});

const once = (onceOn: string, changes: Partial<IdentifiedSchedule> = {}) =>
  aSchedule({ days: [], onceOn, ...changes });

test('no skip lifts a clash of two weekly schedules', () => {
  expect(codeFor(aSchedule({ days: [2] }), aSchedule({ skipDates: ['2027-01-12'] }))).toBe(
    'schedule_duplicate',
  );
});

test('one-offs at the same time a week apart do not clash', () => {
  expect(codeFor(once('2027-01-15'), once('2027-01-22'))).toBeNull();
  expect(codeFor(once('2027-01-15', { level: 3 }), once('2027-01-15'))).toBe('schedule_duplicate');
});

test('a one-off may warm the bed straight after the alarm has rung', () => {
  const heater = once('2027-01-11', { type: 'heater', time: '07:25' });
  const codeAt = (time: string) =>
    findRefusal(
      heater,
      [aSchedule({ time: '07:00' })],
      TOKYO,
      Date.parse(`2027-01-11T${time}+09:00`),
    )?.code;
  expect([codeAt('06:59'), codeAt('07:05')]).toEqual(['heater_overlaps_alarm', undefined]);
});

test('a skip or a move frees a time for a one-off, and then cannot be undone', () => {
  const tuesday = once('2027-01-12');
  const moves = [{ date: '2027-01-12', to: '2027-01-12T08:00' }];
  expect(codeFor(tuesday, aSchedule({ skipDates: ['2027-01-12'] }))).toBeNull();
  expect(codeFor(tuesday, aSchedule({ moves }))).toBeNull();
  expect(findRefusal(aSchedule(), [tuesday], TOKYO, MONDAY)).toMatchObject({
    code: 'schedule_duplicate',
    otherRun: { scheduleId: tuesday.id, date: '2027-01-12' },
  });
});

test('a run cannot be moved onto the next run of its own schedule', () => {
  const alarm = aSchedule({ moves: [{ date: '2027-01-12', to: '2027-01-13T06:30' }] });
  expect(findRefusal(alarm, [], TOKYO, MONDAY)).toMatchObject({
    code: 'schedule_duplicate',
    other: alarm,
  });
});

test('two weekly schedules are refused exactly when their occurrences collide', () => {
  const anySchedule = fc
    .record({
      type: fc.constantFrom('alarm' as const, 'heater' as const),
      time: fc.integer({ min: -5, max: 5 }).map((step) => toTimeOfDay(step * 10)),
      days: fc.uniqueArray(fc.integer({ min: 0, max: 6 }), { minLength: 1 }),
      enabled: fc.constantFrom(true, true, true, false),
    })
    .map(aSchedule);
  fc.assert(
    fc.property(anySchedule, anySchedule, (first, second) => {
      const fortnight = (schedule: IdentifiedSchedule) =>
        listOccurrences([schedule], calendarOf(TOKYO), MONDAY, MONDAY + 14 * DAY_MS);
      const collide = fortnight(first).some((a) =>
        fortnight(second).some((b) =>
          a.type === b.type
            ? a.at === b.at
            : (b.startsAt <= a.at && a.at < b.at) || (a.startsAt <= b.at && b.at < a.at),
        ),
      );
      expect(codeFor({ ...first, id: 'draft' }, second) !== null).toBe(collide);
    }),
    { numRuns: 500 },
  );
});
