import { toIso } from '@smart-mattress/domain';
import { expect, test } from 'vitest';

import { alarmStateOf } from './alarmStateOf';

const at = (time: string) => `2027-01-12T${time}:00.000Z`;
const alarmFrom = (time: string) => ({ triesFrom: at(time) });

function timeline(report: object, times: string[]) {
  const whole: any = { online: false, ringing: false, snoozedUntil: null, alarm: null, ...report };
  return times.map((time) => {
    const state = alarmStateOf(whole, Date.parse(at(time)));
    const isWaiting = state?.phase !== 'due' && state?.ringsAgainAt;
    return isWaiting ? `${state.phase} ${toIso(state.ringsAgainAt!).slice(11, 16)}` : state?.phase;
  });
}

test('a snooze on a mattress that went offline is followed to the alarm’s end', () => {
  const report = { lastSeenAt: at('04:59'), snoozedUntil: at('05:07'), alarm: alarmFrom('05:07') };
  expect(timeline(report, ['05:00', '05:08', '05:13', '05:36', '05:37'])).toEqual([
    'snoozed 05:07',
    'due',
    'resting 05:15',
    'resting',
    undefined,
  ]);
});

test('a ring is certain only while the report is recent', () => {
  const report = {
    online: true,
    lastSeenAt: at('06:30'),
    ringing: true,
    alarm: alarmFrom('06:30'),
  };
  expect(timeline(report, ['06:29', '06:34', '06:39', '09:00'])).toEqual([
    'ringing',
    'ringing',
    'due',
    undefined,
  ]);
});

test('firmware that does not keep trying is not said to', () => {
  const report = { lastSeenAt: at('04:59'), snoozedUntil: at('05:07') };
  expect(timeline(report, ['05:00', '05:08', '05:13'])).toEqual([
    'snoozed 05:07',
    'due',
    undefined,
  ]);
});
