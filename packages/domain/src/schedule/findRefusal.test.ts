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

test('a one-off clashes as its weekday until it has passed, and no skip lifts a clash', () => {
  expect(codeFor(aSchedule(), aSchedule({ days: [], onceOn: '2027-01-12' }))).toBe(
    'schedule_duplicate',
  );
  expect(codeFor(aSchedule(), aSchedule({ days: [], onceOn: '2027-01-11' }))).toBeNull();
  expect(codeFor(aSchedule({ days: [2] }), aSchedule({ skipDates: ['2027-01-12'] }))).toBe(
    'schedule_duplicate',
  );
});

test('two schedules are refused exactly when their occurrences collide', () => {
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
