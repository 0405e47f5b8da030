import { totalsOf } from '../sleep';
import { computeFeatures } from './computeFeatures';
import { createRemInference, type CycleModel } from './createRemInference';
import { MIN_CYCLE_MIN, pickBoundaries } from './pickBoundaries';
import { findSleepEnd, splitIntoSteps } from './splitIntoSteps';

/** `[start, end)` in epochs from getting into bed. */
export type CycleBounds = [number, number];

function hasSleepForCycle(stages: string): boolean {
  return totalsOf(stages).asleepMin >= MIN_CYCLE_MIN;
}

export function createCycleEstimator(model: CycleModel): (stages: string) => CycleBounds[] {
  const inferRem = createRemInference(model);
  return (stages) => {
    if (!hasSleepForCycle(stages)) return [];
    const steps = splitIntoSteps(stages);
    const { remEnds } = inferRem(computeFeatures(steps));

    const cycles: CycleBounds[] = [];
    let start = steps[0]!.start;
    for (const end of pickBoundaries(steps, remEnds)) {
      // A stretch that was nearly all missed or awake joins its neighbour: no cycle was seen there.
      if (hasSleepForCycle(stages.slice(start, end)) && hasSleepForCycle(stages.slice(end))) {
        cycles.push([start, end]);
        start = end;
      }
    }
    return [...cycles, [start, findSleepEnd(stages)]];
  };
}
