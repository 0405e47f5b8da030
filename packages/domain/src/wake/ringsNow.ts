import { EPOCHS_PER_MINUTE, firstSleepEpoch, STAGE_CODES } from '../sleep';

/** Movement of this size, out of 100, counts as stirring even when the stage is not awake. */
const STRONG_MOVEMENT = 40;
/** The alarm never rings early this soon after deep sleep. */
const AFTER_DEEP_MIN = 5;
const MAX_LEAD_MIN = 30;
const MIN_LEAD_MIN = 15;
/** How much shorter the lead gets for each waking an hour. */
const LEAD_CUT_MIN = 3.5;

/** A spell awake of any length, after which the sleeper slept again. */
const FINISHED_WAKING = /a-*[ld]/g;

/**
 * How many minutes before the set time a stir may ring the alarm. Someone who wakes often will
 * probably stir again, so the alarm can wait and let them sleep longer.
 */
function computeLeadMin(sinceFirstSleep: string): number {
  const hours = sinceFirstSleep.replaceAll(STAGE_CODES.missed, '').length / EPOCHS_PER_MINUTE / 60;
  const wakingsWithThisStir = (sinceFirstSleep.match(FINISHED_WAKING)?.length ?? 0) + 1;
  return Math.max(MIN_LEAD_MIN, MAX_LEAD_MIN - (LEAD_CUT_MIN * wakingsWithThisStir) / hours);
}

/**
 * Whether an alarm whose wake window is open rings now. `stages` and `movement` are the night so
 * far, newest last. `epochsLeft` is the time until the set time, when it always rings.
 * docs/wake-window.md has the measurements.
 */
export function ringsNow(
  stages: string,
  epochsLeft: number,
  movement?: readonly number[],
): boolean {
  if (epochsLeft <= 0) return true;

  const isStirring =
    stages.endsWith(STAGE_CODES.awake) || (movement?.at(-1) ?? 0) >= STRONG_MOVEMENT;
  const isNearDeep = stages.slice(-AFTER_DEEP_MIN * EPOCHS_PER_MINUTE).includes(STAGE_CODES.deep);
  const firstSleep = firstSleepEpoch(stages);
  // Someone who has just lain down for a nap is awake too, and does not want the alarm yet.
  if (!isStirring || isNearDeep || firstSleep < 0) return false;

  return epochsLeft / EPOCHS_PER_MINUTE <= computeLeadMin(stages.slice(firstSleep));
}
