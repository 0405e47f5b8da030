import { expect, it } from 'vitest';

import { MINUTE_MS } from '../time';
import { alarmProgressAt, alarmStrengthAt } from './alarm';

it('an unanswered alarm rings 5 minutes and rests 3, stronger each time, for 30 in all', () => {
  const minutes = Array.from({ length: 33 }, (_, index) => (index - 2) * MINUTE_MS);
  const signs = { snoozed: 'z', resting: '.', over: '|' };
  const timeline = minutes.map((now) => {
    const { phase } = alarmProgressAt(0, now);
    return phase === 'ringing' ? alarmStrengthAt(1, 0, now) : signs[phase];
  });
  expect(timeline.join('')).toBe('zz11111...22222...33333...33333.|');
});

it('promises no ring after the last one', () => {
  const nextRings = [-1, 0, 7, 23, 24, 29].map(
    (minute) => alarmProgressAt(0, minute * MINUTE_MS).ringsAgainAt,
  );
  expect(nextRings).toEqual([0, 8 * MINUTE_MS, 8 * MINUTE_MS, 24 * MINUTE_MS, null, null]);
});
