import { BLANK_SCHEDULE, toWallTime } from '@smart-mattress/domain';
import { expect, test } from 'vitest';

import { findDueAlarms } from './findDueAlarms';

const utcOffsets = [{ from: '2000-01-01T00:00:00.000Z', minutes: 540 }];
const at = (time: string) => `2027-01-12T${time}:00+09:00`;
const planOf = (...times: string[]) => ({
  calendar: { utcOffsets, holidays: [], away: null },
  schedules: times.map((time) => ({
    ...BLANK_SCHEDULE,
    id: 'wake',
    type: 'alarm',
    enabled: true,
    days: [],
    dates: ['2027-01-12'],
    time,
  })),
});

function notifiedAt({ wanted, saved = wanted, held = saved, mattress = {}, history = [] }: any) {
  const plans: any = { wanted, saved, held, mattress, now: Date.parse(at('06:15')) };
  return findDueAlarms(plans, history).alarms.map(
    ({ notifyAt, isHeld }) => toWallTime(utcOffsets, notifyAt).time + (isHeld ? '' : ' not held'),
  );
}

test('a changed alarm notifies at its new time, and at its old one until the change is sent', () => {
  const [before, after] = [planOf('06:30'), planOf('07:00')];
  expect(notifiedAt({ wanted: after, saved: before })).toEqual(['06:30', '07:00 not held']);
  expect(notifiedAt({ wanted: after, held: before })).toEqual(['07:00 not held']);
  expect(notifiedAt({ wanted: after })).toEqual(['07:00']);
});

test('an early ring keeps its notification until it is answered, and a snooze moves it', () => {
  const wanted = planOf('06:30');
  const run = { scheduleId: 'wake', type: 'alarm', at: at('06:30'), cause: 'stirring' };
  const ringing = { alarm: { ...run, triesFrom: at('06:14') }, snoozedUntil: null };
  const snoozed = { alarm: { ...run, triesFrom: at('06:24') }, snoozedUntil: at('06:24') };
  expect(notifiedAt({ wanted, mattress: ringing })).toEqual(['06:30']);
  expect(notifiedAt({ wanted, mattress: snoozed })).toEqual(['06:24']);
  expect(notifiedAt({ wanted, history: [{ ...run, outcome: 'gotUp' }] })).toEqual([]);
});

test('an early ring that was answered gets no notification after an undone delete', () => {
  const plan = planOf('06:30');
  const wanted = { ...plan, schedules: [{ ...plan.schedules[0], wakeWindowMin: 20 }] };
  const run = { scheduleId: 'deleted', type: 'alarm', at: at('06:30'), cause: 'stirring' };
  const history = [{ ...run, startedAt: at('06:14'), outcome: 'stopped' }];
  expect(notifiedAt({ wanted, history })).toEqual([]);
});
