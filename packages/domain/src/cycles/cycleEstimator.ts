import { cuesOf } from './cuesOf';
import { MIN_CYCLE_STEPS, pickBoundaries } from './pickBoundaries';
import { remInference, type CycleModel } from './remInference';
import { stepsOf } from './stepsOf';

/** `[start, end)` in epochs from getting into bed. */
export type CycleBounds = [number, number];

export function cycleEstimator(model: CycleModel): (stages: string) => CycleBounds[] {
  const inferRem = remInference(model);
  return (stages) => {
    const steps = stepsOf(stages);
    if (steps.length < MIN_CYCLE_STEPS) return [];
    const starts = [steps[0]!.start, ...pickBoundaries(steps, inferRem(cuesOf(steps)).ends)];
    const last = steps.at(-1)!;
    const sleepEnd = last.start + last.stages.length;
    return starts.map((start, index) => [start, starts[index + 1] ?? sleepEnd]);
  };
}
