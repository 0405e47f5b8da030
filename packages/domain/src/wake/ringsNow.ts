import { EPOCHS_PER_MINUTE, STAGE_CODES } from '../sleep';

/** Movement of this size, out of 100, counts as stirring whatever the stage. */
const STRONG_MOVEMENT = 40;
const NEAR_DEEP_EPOCHS = 5 * EPOCHS_PER_MINUTE;
const ANY_STIR_EPOCHS_LEFT = 20 * EPOCHS_PER_MINUTE;

/**
 * Whether an alarm whose wake window is open rings now. `stages` and `movement` are the night so
 * far, newest last, and `epochsLeft` is the time until the set time, when it always rings.
 */
export function ringsNow(
  stages: string,
  epochsLeft: number,
  movement?: readonly number[],
): boolean {
  if (epochsLeft <= 0) return true;
  if (stages.slice(-NEAR_DEEP_EPOCHS).includes(STAGE_CODES.deep)) return false;
  const isStirring =
    stages.endsWith(STAGE_CODES.awake) || (movement?.at(-1) ?? 0) >= STRONG_MOVEMENT;
  return isStirring && epochsLeft <= ANY_STIR_EPOCHS_LEFT;
}
