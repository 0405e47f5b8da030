import type { CycleBounds } from '@smart-mattress/domain/cycles';
import { MATCH_EPOCHS } from '../../packages/domain/src/cycles/pickBoundaries';
import type { ReferenceNight } from '../referenceNights/readNights';

export interface EstimatedNight {
  night: ReferenceNight;
  estimate: CycleBounds[];
}

export interface Accuracy {
  exact: number;
  withinOne: number;
  boundaryF1: number;
}

function listBoundaries(cycles: readonly CycleBounds[]): number[] {
  return cycles.slice(0, -1).map(([, end]) => end);
}

/** Pairs boundaries one to one, in order. */
function countMatches(estimated: readonly number[], reference: readonly number[]): number {
  let matches = 0;
  let next = 0;
  for (const boundary of estimated) {
    while ((reference[next] ?? Infinity) < boundary - MATCH_EPOCHS) next++;
    if ((reference[next] ?? Infinity) <= boundary + MATCH_EPOCHS) {
      matches++;
      next++;
    }
  }
  return matches;
}

export function measureAccuracy(results: readonly EstimatedNight[]): Accuracy {
  let matches = 0;
  let boundaries = 0;
  const countErrors = results.map(({ night: { expected }, estimate }) => {
    const [estimated, reference] = [listBoundaries(estimate), listBoundaries(expected.cycleBounds)];
    matches += countMatches(estimated, reference);
    boundaries += estimated.length + reference.length;
    return Math.abs(estimate.length - expected.cycleBounds.length);
  });
  const within = (limit: number): number =>
    countErrors.filter((error) => error <= limit).length / results.length;
  return { exact: within(0), withinOne: within(1), boundaryF1: (2 * matches) / boundaries };
}
