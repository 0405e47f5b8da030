import { EPOCH_MS, MAX_EPOCHS, toIso } from '@smart-mattress/domain';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { offsetsByIntl, wallClock } from '../../../../../../packages/domain/src/testing/fixtures';
import { axisTicks, clockChangeOf } from './nightClock';

function sessionIn(zone: string, start: number, epochs: number) {
  const day = Math.floor(start / 864e5) * 864e5;
  const utcOffsets = offsetsByIntl(zone, day, day + 3 * 864e5);
  return { inBedAt: toIso(start), outOfBedAt: toIso(start + epochs * EPOCH_MS), utcOffsets };
}

test('the axis shows the repeated hour twice, and marks the change', () => {
  const night = sessionIn('America/New_York', Date.parse('2026-10-31T23:00-04:00'), 1080);
  const hours = (most: number) =>
    axisTicks(night, most)
      .map(({ time }) => time.slice(0, 2))
      .join(' ');
  expect(hours(10)).toBe('23 00 01 01 02 03 04 05 06 07');
  expect(hours(5)).toBe('00 01 03 05 07');
  expect(clockChangeOf(night)).toEqual({ epoch: 360, from: '02:00', to: '01:00' });
  expect(
    clockChangeOf(sessionIn('America/New_York', Date.parse('2026-11-01T02:00-05:00'), 960)),
  ).toBeUndefined();
});

test('each tick reads what the clock read, and has room for its label', () => {
  const change = fc.constantFrom(
    ['America/New_York', '2026-11-01T06:00Z'],
    ['America/New_York', '2027-03-14T07:00Z'],
    ['Australia/Lord_Howe', '2027-04-03T15:00Z'],
    ['Asia/Kathmandu', '2027-01-10T00:00Z'],
  );
  const epochs = fc.integer({ min: 60, max: MAX_EPOCHS });
  fc.assert(
    fc.property(
      change,
      fc.nat(MAX_EPOCHS),
      epochs,
      fc.integer({ min: 4, max: 11 }),
      ([zone, at], before, length, most) => {
        const start = Date.parse(at) - before * EPOCH_MS;
        const ticks = axisTicks(sessionIn(zone, start, length), most);
        expect(ticks.length).toBeGreaterThan(0);
        ticks.forEach(({ epoch, time }, index) => {
          expect(time).toBe(wallClock(zone, start + epoch * EPOCH_MS).slice(11));
          if (index > 0)
            expect(epoch - ticks[index - 1]!.epoch).toBeGreaterThanOrEqual(length / most);
        });
      },
    ),
  );
});
