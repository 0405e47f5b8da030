import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MAX_EPOCHS } from '../sleep';
import { computeFeatures } from './computeFeatures';
import { estimateCycles } from './estimateCycles';
import { FITTED_MODEL } from './fittedModel';
import { createRemInference } from './createRemInference';
import { splitIntoSteps } from './splitIntoSteps';

const minutes = (code, count) => code.repeat(2 * count);
const sleepIn = (stages) => stages.replace(/[a-]/g, '').length;
const cycle = (deep, light) => minutes('l', 20) + minutes('d', deep) + minutes('l', light) + 'aa';
const cycles = [cycle(50, 50), cycle(20, 40), cycle(30, 60), cycle(10, 50)];

const bout = fc
  .tuple(fc.stringMatching(/^[ald-]{1,3}$/), fc.oneof(fc.nat(6), fc.nat(90), fc.nat(MAX_EPOCHS)))
  .map(([pattern, times]) => pattern.repeat(times));
const anyNight = fc
  .array(bout, { maxLength: 40, size: 'max' })
  .map((bouts) => bouts.join('').slice(0, MAX_EPOCHS));
const wholeDays = [
  'l',
  'd',
  'la',
  'da',
  'ld',
  'l-',
  'llllld',
  'llllla',
  'laaaaaaa',
  'l' + 'a'.repeat(12),
  'l' + '-'.repeat(90),
].map((pattern): [string] => [pattern.repeat(MAX_EPOCHS).slice(0, MAX_EPOCHS)]);

describe('estimateCycles', () => {
  it.each(['', minutes('a', 480), minutes('-', 480), 'l'.repeat(29), 'laaaa'.repeat(29)])(
    'finds none in under 15 minutes of sleep (%#)',
    (stages) => expect(estimateCycles(stages)).toEqual([]),
  );

  it('makes a nap one cycle, without the wake around it', () => {
    expect(estimateCycles(minutes('a', 5) + minutes('l', 15) + 'aa-')).toEqual([[10, 40]]);
  });

  it('ends cycles at the awakenings between bouts of deep sleep, however uneven', () => {
    const estimate = estimateCycles(cycles.join(''));
    expect(estimate).toHaveLength(4);
    estimate.forEach(([, end], index) => {
      expect(Math.abs(end - cycles.slice(0, index + 1).join('').length)).toBeLessThanOrEqual(30);
    });
  });

  it.each([20, 45, 90])('makes a nap of %i minutes one cycle', (length) => {
    expect(estimateCycles(cycle(30, 40).slice(0, 2 * length))).toHaveLength(1);
  });

  it.each([20, 70, 180])('finds the cycles of a night split by %i minutes awake', (gap) => {
    const [first, second, third, fourth] = cycles;
    expect(estimateCycles([first, second, minutes('a', gap), third, fourth].join(''))).toHaveLength(
      4,
    );
  });

  it('keeps the count when the sensor misses 80 minutes around the end of a cycle', () => {
    const night = cycles.join('');
    expect(estimateCycles(night.slice(0, 340) + minutes('-', 80) + night.slice(500))).toHaveLength(
      4,
    );
  });

  it('counts no cycle that lies wholly in missed epochs', () => {
    expect(estimateCycles(cycle(40, 30) + minutes('-', 300) + cycle(10, 40))).toHaveLength(2);
  });

  it('follows the cycles of a 24-hour session', () => {
    expect(estimateCycles(cycle(25, 50).repeat(15))).toHaveLength(15);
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
    fc.assert(property, { examples: wholeDays });
  });

  it('is only shifted by time in bed before and after the sleep', () => {
    const padding = fc.stringMatching(/^[a-]{0,60}$/);
    fc.assert(
      fc.property(anyNight, padding, padding, (stages, before, after) => {
        expect(estimateCycles(before + stages + after)).toEqual(
          estimateCycles(stages).map((bounds) => bounds.map((at) => at + before.length)),
        );
      }),
      { numRuns: 30 },
    );
  });

  it('has sound probabilities for any recording up to 24 hours', () => {
    const inferRem = createRemInference(FITTED_MODEL);
    const property = fc.property(anyNight, (stages) => {
      fc.pre(sleepIn(stages) >= 30);
      const { remStarts, remEnds, lengthCounts } = inferRem(
        computeFeatures(splitIntoSteps(stages)),
      );
      expect([...remStarts, ...remEnds].every((chance) => chance >= 0 && chance < 1.000001)).toBe(
        true,
      );
      const covered = Object.values(lengthCounts)
        .flatMap((counts) => [...counts].map((count, steps) => count * steps))
        .reduce((sum, steps) => sum + steps);
      expect(covered).toBeCloseTo(remStarts.length, 6);
    });
    fc.assert(property, { numRuns: 40, examples: wholeDays });
  });
});
