import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MAX_EPOCHS } from '../sleep';
import { cuesOf } from './cuesOf';
import { estimateCycles } from './estimateCycles';
import { FITTED_MODEL } from './fittedModel';
import { remInference } from './remInference';
import { stepsOf } from './stepsOf';

const minutes = (code, count) => code.repeat(2 * count);
const sleepIn = (stages) => stages.replace(/[a-]/g, '').length;

const bout = fc
  .tuple(fc.stringMatching(/^[ald-]{1,3}$/), fc.oneof(fc.nat(6), fc.nat(90), fc.nat(MAX_EPOCHS)))
  .map(([pattern, times]) => pattern.repeat(times));
const anyNight = fc
  .array(bout, { maxLength: 40, size: 'max' })
  .map((bouts) => bouts.join('').slice(0, MAX_EPOCHS));
const wholeDays = ['l', 'd', 'la', 'da', 'ld', 'l-', 'llllld', 'llllla', 'laaaaaaa'].map(
  (pattern): [string] => [pattern.repeat(MAX_EPOCHS).slice(0, MAX_EPOCHS)],
);

describe('estimateCycles', () => {
  it.each(['', minutes('a', 480), minutes('-', 480), 'l'.repeat(29), 'laaaa'.repeat(29)])(
    'finds none in under 15 minutes of sleep (%#)',
    (stages) => expect(estimateCycles(stages)).toEqual([]),
  );

  it('makes a nap one cycle, without the wake around it', () => {
    expect(estimateCycles(minutes('a', 5) + minutes('l', 15) + 'aa-')).toEqual([[10, 40]]);
  });

  it('ends cycles at the awakenings between bouts of deep sleep, however uneven', () => {
    const cycle = (deep, light) =>
      minutes('l', 20) + minutes('d', deep) + minutes('l', light) + 'aa';
    const cycles = [cycle(50, 50), cycle(20, 40), cycle(30, 60), cycle(10, 50)];
    const estimate = estimateCycles(cycles.join(''));
    expect(estimate).toHaveLength(4);
    estimate.forEach(([, end], index) => {
      expect(Math.abs(end - cycles.slice(0, index + 1).join('').length)).toBeLessThanOrEqual(30);
    });
  });

  it('covers the sleep with cycles back to back, each with 15 minutes of it', () => {
    const property = fc.property(anyNight, (stages) => {
      const cycles = estimateCycles(stages);
      expect(cycles.length > 0).toBe(sleepIn(stages) >= 30);
      let edge = stages.search(/[ld]/);
      for (const [start, end] of cycles) {
        expect(start).toBe(edge);
        expect(sleepIn(stages.slice(start, end))).toBeGreaterThanOrEqual(30);
        edge = end;
      }
      if (cycles.length > 0) expect(edge).toBe(stages.replace(/[a-]+$/, '').length);
    });
    fc.assert(property, { numRuns: 300, examples: wholeDays });
  });

  it('is only shifted by time in bed before and after the sleep', () => {
    const padding = fc.stringMatching(/^[a-]{0,60}$/);
    fc.assert(
      fc.property(anyNight, padding, padding, (stages, before, after) => {
        expect(estimateCycles(before + stages + after)).toEqual(
          estimateCycles(stages).map((bounds) => bounds.map((at) => at + before.length)),
        );
      }),
    );
  });

  it('has sound probabilities for any recording up to 24 hours', () => {
    const inferRem = remInference(FITTED_MODEL);
    const property = fc.property(anyNight, (stages) => {
      fc.pre(sleepIn(stages) >= 30);
      const { starts, ends, lengths } = inferRem(cuesOf(stepsOf(stages)));
      expect([...starts, ...ends].every((chance) => chance >= 0 && chance < 1.000001)).toBe(true);
      const covered = Object.values(lengths)
        .flatMap((counts) => [...counts].map((count, steps) => count * steps))
        .reduce((sum, steps) => sum + steps);
      expect(covered).toBeCloseTo(starts.length, 6);
    });
    fc.assert(property, { examples: wholeDays });
  });
});
