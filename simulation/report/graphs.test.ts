import { EPOCH_MS, MAX_EPOCHS, stageRunsOf, STAGES, toIso } from '@smart-mattress/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { levelsBetween } from '@/features/report/lib/levels';
import { axisTicks, clockChangeOf } from '@/features/report/lib/nightClock';
import {
  barsOf,
  epochAtX,
  movementColumns,
  THINNEST_BAR,
} from '@/features/report/lib/nightGeometry';

import { offsetsByIntl, wallClock } from '../../packages/domain/src/testing/fixtures';

const SLACK = 1e-6;
const width = fc.integer({ min: 150, max: 560 });
const run = fc.tuple(fc.constantFrom(...'ald-'), fc.constantFrom(1, 1, 2, 7, 80, 400));
const stages = fc.array(run, { minLength: 1, maxLength: 60, size: 'max' }).map((runs) =>
  runs
    .map(([code, length]) => code.repeat(length))
    .join('')
    .slice(0, MAX_EPOCHS),
);

const covers = (bar: { x: number; width: number }, x: number) =>
  bar.x - SLACK <= x && x <= bar.x + bar.width + SLACK;

test('every run shows in its own place, however brief, and no bar is drawn elsewhere', () => {
  fc.assert(
    fc.property(stages, width, (night, plot) => {
      const scale = plot / night.length;
      for (const stage of STAGES) {
        const runs = stageRunsOf(night).filter((one) => one.stage === stage);
        const bars = barsOf(runs, night.length, plot);
        for (const { start, end } of runs) {
          const bar = bars.find((one) => covers(one, start * scale) && covers(one, end * scale));
          expect(bar?.width).toBeGreaterThanOrEqual(THINNEST_BAR);
        }
        const inked = Array.from({ length: plot + 4 }, (_, x) => x - 2).filter((x) =>
          bars.some((bar) => covers(bar, x)),
        );
        const isTrue = (x: number) =>
          x >= 0 &&
          x <= plot &&
          runs.some(
            ({ start, end }) =>
              start * scale - THINNEST_BAR <= x && x <= end * scale + THINNEST_BAR,
          );
        expect(inked.filter((x) => !isTrue(x))).toEqual([]);
      }
    }),
  );
});

test('a movement of one epoch keeps its full height and its place', () => {
  fc.assert(
    fc.property(
      stages,
      width,
      fc.nat(),
      fc.integer({ min: 1, max: 100 }),
      (night, plot, pick, peak) => {
        const at = pick % night.length;
        fc.pre(night[at] !== '-');
        const movement = Array.from(night, (_, epoch) => (epoch === at ? peak : 0));
        const raised = movementColumns(night, movement, plot).filter((column) => column.peak > 0);
        expect(raised.map((column) => column.peak)).toEqual([peak]);
        expect(raised[0]!.width).toBeGreaterThanOrEqual(THINNEST_BAR);
        expect(covers(raised[0]!, ((at + 0.5) / night.length) * plot)).toBe(true);
      },
    ),
  );
});

test('no epochs from 02:00 to 02:40 is blank in both graphs', () => {
  const night = 'l'.repeat(360) + '-'.repeat(80) + 'l'.repeat(520);
  const light = stageRunsOf(night).filter(({ stage }) => stage === 'light');
  for (const marks of [barsOf(light, 960, 240), movementColumns(night, Array(960).fill(9), 240)]) {
    const isInked = (x: number) => marks.some((mark) => covers(mark, x));
    expect([89, 91, 100, 109, 111].map(isInked)).toEqual([true, false, false, false, true]);
  }
});

test('a finger beyond either end reads the end', () => {
  expect([-30, 0, 120, 240, 300].map((x) => epochAtX(x, 960, 240))).toEqual([0, 0, 480, 959, 959]);
});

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

test('a trend’s grid encloses its values in a few bands', () => {
  fc.assert(
    fc.property(fc.nat(100), fc.nat(100), (a, b) => {
      const levels = levelsBetween(Math.min(a, b), Math.max(a, b), [10, 20]);
      expect(levels[0]).toBeLessThanOrEqual(Math.min(a, b));
      expect(levels.at(-1)).toBeGreaterThanOrEqual(Math.max(a, b));
      expect([2, 3, 4, 5, 6]).toContain(levels.length);
    }),
  );
});
