import fc from 'fast-check';
import { expect, test } from 'vitest';

import { stagesOf } from '../testing/sessions';
import { takeawayOf } from './takeaway';
import { deepMinBetween, isOnsetKnown, totalsOf } from './totalsOf';

test('minutes round down, and missed epochs are in bed but not asleep', () => {
  expect(totalsOf('aaalllddd---aalalaa')).toEqual({
    inBedMin: 9,
    asleepMin: 4,
    deepMin: 1,
    onsetMin: 1,
    missingMin: 1,
    missingOnsetMin: 0,
    awakenings: 1,
  });
});

test('70 missed minutes before sleep are an onset of 0, of which nothing is claimed', () => {
  const stages = stagesOf('-70 l200 d60 l150');
  expect(totalsOf(stages)).toMatchObject({ onsetMin: 0, missingOnsetMin: 70 });
  expect(isOnsetKnown(totalsOf(stages))).toBe(false);
  expect(takeawayOf(stages).kind).not.toBe('slowStart');
});

test('an awakening counts across a missed epoch, and missed epochs alone are none', () => {
  expect(totalsOf(stagesOf('l60 a0.5 -0.5 a30 l60')).awakenings).toBe(1);
  expect(totalsOf(stagesOf('l60 a0.5 -30 l60')).awakenings).toBe(0);
});

test('the deep minutes of any parts of a night add up to its total', () => {
  const anyStages = fc.stringMatching(/^[ald]{1,200}$/, { size: 'max' });
  fc.assert(
    fc.property(anyStages, fc.array(fc.nat(200)), (stages, cuts) => {
      const edges = [0, ...cuts, 200].sort((a, b) => a - b);
      const parts = edges.slice(1).map((end, index) => deepMinBetween(stages, edges[index]!, end));
      expect(parts.reduce((sum, minutes) => sum + minutes)).toBe(totalsOf(stages).deepMin);
    }),
  );
});
