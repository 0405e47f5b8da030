import fc from 'fast-check';
import { expect, test } from 'vitest';

import { STAGE_CODES } from './recording';
import { stageRunsOf } from './stageRuns';
import { takeawayOf } from './takeaway';

/** `a20 l100` is 20 epochs awake, then 100 of light sleep. */
const stagesOf = (runs: string) =>
  runs.replace(/(.)(\d+) ?/g, (_, code, count) => code.repeat(count));

test.each([
  ['a200 -20', 'noSleep', 0, 220],
  ['a100 l100 a40 d100', 'longWaking', 200, 240],
  ['a90 l100 a39 d100 a200', 'slowStart', 0, 90],
  ['a89 l100 -80 l100', 'noDeep', 0, 369],
  ['a10 d100 l500', 'earlyDeep', 10, 85],
  ['l200 a1 l300 d100 -1 l350', 'longestSleep', 201, 601],
])('%s stands out as %s', (runs, kind, start, end) => {
  expect(takeawayOf(stagesOf(runs))).toEqual({ kind, start, end });
});

test('runs spell the night again, and neighbours differ', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'ald-'), maxLength: 60 }), (stages) => {
      const runs = stageRunsOf(stages);
      const spelt = runs.map(({ stage, start, end }) =>
        STAGE_CODES[stage ?? 'missed'].repeat(end - start),
      );
      expect(spelt).toEqual(stages.match(/(.)\1*/g) ?? []);
    }),
  );
});
