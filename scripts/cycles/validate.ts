import { totalsOf } from '@smart-mattress/domain';
import type { CycleBounds } from '@smart-mattress/domain/cycles';
import { cycleEstimator } from '../../packages/domain/src/cycles/cycleEstimator';
import { sleepEpochsOf } from '../../packages/domain/src/cycles/stepsOf';
import { fitModel } from './fitModel';
import type { Outcome } from './measure';
import type { ReferenceNight } from '../referenceNights/readNights';

const USUAL_CYCLE_MIN = 90;

type FoldOf = (night: ReferenceNight) => string | number;

/** Estimates every night with a model fitted to the other folds alone. */
export function crossValidate(nights: readonly ReferenceNight[], foldOf: FoldOf): Outcome[] {
  return [...new Set(nights.map(foldOf))].flatMap((fold) => {
    const estimate = cycleEstimator(fitModel(nights.filter((night) => foldOf(night) !== fold)));
    return nights
      .filter((night) => foldOf(night) === fold)
      .map((night) => ({ night, estimate: estimate(night.stages) }));
  });
}

/** The baseline: time asleep / 90, evenly spaced. */
export function usualRule(stages: string): CycleBounds[] {
  const asleep = sleepEpochsOf(stages);
  const [start, last] = [asleep[0], asleep.at(-1)];
  if (start === undefined || last === undefined) return [];
  const count = Math.max(1, Math.round(totalsOf(stages).asleepMin / USUAL_CYCLE_MIN));
  const edge = (index: number): number => start + Math.round(((last + 1 - start) * index) / count);
  return Array.from({ length: count }, (_, index) => [edge(index), edge(index + 1)]);
}
