import { expect, test } from 'vitest';

import { aSchedule, calendarOf, TOKYO } from '../testing/fixtures';
import { runsAhead } from './comparePlans';
import { planWarmBy } from './planWarmBy';
import { NEW_SCHEDULE_ID, type IdentifiedSchedule } from './schedule';

const calendar = calendarOf(TOKYO);
const daily = (time: string) => aSchedule({ type: 'heater', time, days: [0, 1, 2, 3, 4, 5, 6] });
const spent = (onceOn: string, label: string | null = null) =>
  aSchedule({ type: 'heater', days: [], onceOn, label });

/** On Monday at `clock`, asks for a warm bed by 00:20. */
function askAt(clock: string, ...schedules: IdentifiedSchedule[]) {
  const now = Date.parse(`2027-01-11T${clock}+09:00`);
  const { draft } = planWarmBy({ schedules, calendar }, { date: '2027-01-12', time: '00:20' }, now);
  const after = [...schedules.filter(({ id }) => id !== draft.id), draft];
  const times = runsAhead({ schedules: after, calendar }, now, 1.2).map(({ time }) => time);
  return { id: draft.id, times };
}

test.each(['21:00', '22:15', '23:00'])(
  'at %s it moves the 22:30 warm-up across midnight',
  (clock) => {
    const usual = daily('22:30');
    expect(askAt(clock, usual)).toEqual({ id: usual.id, times: ['00:20', '22:30'] });
  },
);

test('it leaves a morning warm-up alone, and adds a one-off', () => {
  expect(askAt('23:00', daily('06:00'))).toEqual({
    id: NEW_SCHEDULE_ID,
    times: ['00:20', '06:00'],
  });
});

test('it takes a spent one-off’s place, but a named one’s only when no other is free', () => {
  const named = ['05', '04', '06', '07'].map((day) => spent(`2027-01-${day}`, 'Nap'));
  const unnamed = spent('2027-01-08');
  expect(askAt('23:00', ...named, unnamed).id).toBe(unnamed.id);
  expect(askAt('23:00', ...named).id).toBe(NEW_SCHEDULE_ID);
  expect(askAt('23:00', ...named, daily('06:00')).id).toBe(named[1]!.id);
});
