import { MAX_EPOCHS, stageRunsOf, STAGES } from '@smart-mattress/domain';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { barsOf, epochAtX, movementColumns, THINNEST_BAR } from './nightGeometry';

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
