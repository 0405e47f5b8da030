import fc from 'fast-check';
import { expect, test } from 'vitest';

import { aSchedule, calendarOf, TOKYO } from '../testing/fixtures';
import { toTimeOfDay } from '../time';
import { nextOfType, runsAhead } from './comparePlans';
import { findClash, findRefusalInTurn } from './findRefusal';
import { occurrenceOn } from './occurrences';
import { landingForTime, moveRun, planWarmUpMove } from './planMove';
import type { IdentifiedSchedule } from './schedule';

const MONDAY = Date.parse('2027-01-11T21:00+09:00');
const planOf = (...schedules: IdentifiedSchedule[]) => ({ schedules, calendar: calendarOf(TOKYO) });
const tuesdayAt = (time: string) => ({ date: '2027-01-12', time });

test('a move changes one run and leaves the others', () => {
  const plan = planOf(aSchedule());
  const moved = moveRun(plan, nextOfType(plan, 'alarm', MONDAY)!, tuesdayAt('05:30'));
  expect(runsAhead(planOf(moved), MONDAY, 2).map(({ time }) => time)).toEqual(['05:30', '06:30']);
});

test('moving a run that a holiday skips makes it ring, and no other holiday', () => {
  const alarm = aSchedule({ skipHolidays: true });
  const calendar = { ...calendarOf(TOKYO), holidays: ['2027-01-12', '2027-01-13'] };
  const run = occurrenceOn(alarm, calendar, '2027-01-12')!;
  const schedules = [moveRun({ schedules: [alarm], calendar }, run, tuesdayAt('08:00'))];
  expect(runsAhead({ schedules, calendar }, MONDAY, 2)).toMatchObject([tuesdayAt('08:00')]);
});

test.each([
  ['22:30', '00:20', '2027-01-13'],
  ['00:10', '23:00', '2027-01-11'],
  ['06:30', '20:00', '2027-01-12'],
])('Tuesday’s %s, given %s, lands on %s', (usual, time, date) => {
  const run = occurrenceOn(aSchedule({ time: usual }), calendarOf(TOKYO), '2027-01-12')!;
  expect(landingForTime(run, time, TOKYO)).toEqual({ date, time });
});

test.each([
  ['06:30', '06:15', { to: tuesdayAt('06:15'), isInTheWay: true }],
  ['06:20', '07:30', { to: tuesdayAt('07:20'), isInTheWay: false }],
  ['10:00', '09:45', { to: tuesdayAt('09:45'), isInTheWay: true }],
  ['22:30', '05:30', null],
])('a warm-up for %s, when the 06:30 alarm moves to %s', (warmBy, time, expected) => {
  const plan = planOf(aSchedule(), aSchedule({ type: 'heater', time: warmBy }));
  const move = planWarmUpMove(plan, nextOfType(plan, 'alarm', MONDAY)!, tuesdayAt(time), MONDAY);
  expect(move && { to: move.to, isInTheWay: move.isInTheWay }).toEqual(expected);
});

test('one warm-up never keeps an alarm from moving, and the server takes each edit', () => {
  const anyTime = fc.integer({ min: 66, max: 90 }).map((step) => toTimeOfDay(step * 5));
  fc.assert(
    fc.property(anyTime, anyTime, (warmBy, time) => {
      const heater = aSchedule({ type: 'heater', time: warmBy });
      const plan = planOf(aSchedule(), heater);
      fc.pre(findClash(heater, plan.schedules, TOKYO, MONDAY) === null);
      const [alarm, to] = [nextOfType(plan, 'alarm', MONDAY)!, tuesdayAt(time)];
      const drafts = planWarmUpMove(plan, alarm, to, MONDAY)?.drafts ?? [moveRun(plan, alarm, to)];
      expect(findRefusalInTurn(drafts, plan.schedules, TOKYO, MONDAY)).toBeNull();
    }),
  );
});
