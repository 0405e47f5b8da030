import { EPOCHS_PER_MINUTE, firstSleepEpoch, STAGE_CODES } from '../sleep';

export const STEP_MIN = 3;
export const STEP_EPOCHS = STEP_MIN * EPOCHS_PER_MINUTE;
/** A cycle goes on through this much of a waking, and then pauses until sleep returns. */
const COUNTED_WAKING_EPOCHS = 4 * EPOCHS_PER_MINUTE;
/** Awake epochs in a row, with any missed ones between them. */
const WAKING = /a(?:[a-]*a)?/g;

export interface Step {
  /** Its first epoch. */
  start: number;
  /** All epochs up to the next step's start, those of a pause included. */
  stages: string;
}

/** The epoch after the last one asleep. */
export function findSleepEnd(stages: string): number {
  return Math.max(stages.lastIndexOf(STAGE_CODES.light), stages.lastIndexOf(STAGE_CODES.deep)) + 1;
}

/**
 * The epochs that count towards the length of a cycle: all from the first sleep to the last, but
 * for pauses. Missed epochs count, because sleep usually goes on while the sensor is silent.
 */
export function listCountedEpochs(stages: string): number[] {
  const isPaused = new Uint8Array(stages.length);
  for (const { index, 0: waking } of stages.matchAll(WAKING)) {
    isPaused.fill(1, index + COUNTED_WAKING_EPOCHS, index + waking.length);
  }
  const epochs: number[] = [];
  const sleepEnd = findSleepEnd(stages);
  for (let epoch = Math.max(0, firstSleepEpoch(stages)); epoch < sleepEnd; epoch++) {
    if (!isPaused[epoch]) epochs.push(epoch);
  }
  return epochs;
}

/** Every step has the same number of counted epochs, and the last takes the remainder too. */
export function splitIntoSteps(stages: string): Step[] {
  const epochs = listCountedEpochs(stages);
  const count = Math.floor(epochs.length / STEP_EPOCHS);
  return Array.from({ length: count }, (_, index) => {
    const start = epochs[index * STEP_EPOCHS]!;
    const end = index < count - 1 ? epochs[(index + 1) * STEP_EPOCHS]! : epochs.at(-1)! + 1;
    return { start, stages: stages.slice(start, end) };
  });
}
