import { EPOCHS_PER_MINUTE, STAGE_CODES } from '../sleep';

export const STEP_MIN = 3;
export const STEP_EPOCHS = STEP_MIN * EPOCHS_PER_MINUTE;

export interface Step {
  /** The epoch of its first sleep. */
  start: number;
  /** Its sleep, with any wake or missed epochs up to the next step's start. */
  stages: string;
}

/** Positions of the epochs spent asleep. */
export function sleepEpochsOf(stages: string): number[] {
  const epochs: number[] = [];
  for (let epoch = 0; epoch < stages.length; epoch++) {
    const code = stages[epoch];
    if (code === STAGE_CODES.light || code === STAGE_CODES.deep) epochs.push(epoch);
  }
  return epochs;
}

/**
 * Cuts a night into equal amounts of sleep, so that a cycle's clock stops while the sleeper is
 * awake. The last step takes the remainder.
 */
export function stepsOf(stages: string): Step[] {
  const asleep = sleepEpochsOf(stages);
  const count = Math.floor(asleep.length / STEP_EPOCHS);
  return Array.from({ length: count }, (_, index) => {
    const start = asleep[index * STEP_EPOCHS]!;
    const end = index < count - 1 ? asleep[(index + 1) * STEP_EPOCHS]! : asleep.at(-1)! + 1;
    return { start, stages: stages.slice(start, end) };
  });
}
