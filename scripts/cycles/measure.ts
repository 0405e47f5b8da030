import type { CycleBounds } from '@smart-mattress/domain/cycles';
import { TOLERANCE_EPOCHS } from '../../packages/domain/src/cycles/pickBoundaries';
import type { ReferenceNight } from '../referenceNights/readNights';

export interface Outcome {
  night: ReferenceNight;
  estimate: CycleBounds[];
}

export interface Measures {
  exact: number;
  withinOne: number;
  boundaryF1: number;
}

function boundariesOf(cycles: readonly CycleBounds[]): number[] {
  return cycles.slice(0, -1).map(([, end]) => end);
}

/** Pairs boundaries one to one, in order. */
function countHits(estimated: readonly number[], reference: readonly number[]): number {
  let hits = 0;
  let next = 0;
  for (const boundary of estimated) {
    while ((reference[next] ?? Infinity) < boundary - TOLERANCE_EPOCHS) next++;
    if ((reference[next] ?? Infinity) <= boundary + TOLERANCE_EPOCHS) {
      hits++;
      next++;
    }
  }
  return hits;
}

export function measure(outcomes: readonly Outcome[]): Measures {
  let hits = 0;
  let boundaries = 0;
  const countErrors = outcomes.map(({ night: { expected }, estimate }) => {
    const [estimated, reference] = [boundariesOf(estimate), boundariesOf(expected.cycleBounds)];
    hits += countHits(estimated, reference);
    boundaries += estimated.length + reference.length;
    return Math.abs(estimate.length - expected.cycleBounds.length);
  });
  const within = (limit: number): number =>
    countErrors.filter((error) => error <= limit).length / outcomes.length;
  return { exact: within(0), withinOne: within(1), boundaryF1: (2 * hits) / boundaries };
}
