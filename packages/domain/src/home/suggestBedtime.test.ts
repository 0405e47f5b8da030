import fc from 'fast-check';
import { expect, test } from 'vitest';

import { DAY_SLEEPER, OFFICE, routineOf } from '../testing/routines';
import { aSession, tokyo } from '../testing/sessions';
import { MINUTE_MS } from '../time';
import { suggestBedtime } from './suggestBedtime';

const by = (time: string) => ({ kind: 'by', at: tokyo(time) });

test.each([
  ['a new member', [], '10T21:00', '11T06:30', by('10T23:00')],
  ['48 minutes awake as a rule', OFFICE, '10T21:00', '11T06:30', by('10T22:40')],
  ['a day sleeper', DAY_SLEEPER, '11T07:00', '11T16:00', by('11T08:10')],
  ['once it has passed', OFFICE, '10T23:40', '11T06:30', { kind: 'now', sleepMin: 360 }],
  ['deep in the night', OFFICE, '11T03:00', '11T06:30', null],
  ['a late alarm', OFFICE, '10T21:00', '11T10:00', { kind: 'asUsual' }],
  ['a late alarm, past the usual bedtime', OFFICE, '11T00:30', '11T10:00', by('11T02:10')],
  ['no alarm until the day after', OFFICE, '10T22:00', '12T06:30', null],
  ['no alarm', OFFICE, '10T22:00', null, null],
])('%s', (_, sessions, now, alarm, advice) => {
  expect(suggestBedtime(routineOf(sessions, now, alarm))).toEqual(advice);
});

test('a bedtime is still ahead and leaves room for the goal, and none follows lying awake', () => {
  fc.assert(
    fc.property(fc.nat(150), fc.integer({ min: 240, max: 720 }), (awakeMin, goalMin) => {
      const lastNight = aSession('09T23:00', `l400 a${awakeMin}`);
      const routine = { ...routineOf([lastNight], '10T20:00', '11T06:30'), goalMin };
      const advice = suggestBedtime(routine)!;
      expect(advice.kind === 'whenSleepy').toBe(400 / (400 + awakeMin) < 0.85);
      if (advice.kind !== 'by') return;
      expect(advice.at).toBeGreaterThanOrEqual(routine.now);
      expect(advice.at + (goalMin + awakeMin) * MINUTE_MS).toBeLessThanOrEqual(tokyo('11T06:30'));
    }),
  );
});
