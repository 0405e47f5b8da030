import { EPOCHS_PER_MINUTE } from '../sleep';
import { STEP_MIN, type Step } from './splitIntoSteps';

/** An estimated boundary matches a true one that is at most this far away. */
export const MATCH_EPOCHS = 15 * EPOCHS_PER_MINUTE;
/** Steps place REM only roughly, so a match fades out over this span around `MATCH_EPOCHS`. */
const FADE_EPOCHS = 8 * EPOCHS_PER_MINUTE;
/** Far enough apart that two boundaries never match the same true one. */
const MIN_APART_STEPS = 45 / STEP_MIN;
/** The least sleep that counts as a cycle. */
export const MIN_CYCLE_MIN = 15;
const MIN_CYCLE_STEPS = MIN_CYCLE_MIN / STEP_MIN;

/** For each step, the probability that a boundary at its start matches a true one. */
function computeMatchChances(steps: readonly Step[], remEnds: Float64Array): number[] {
  return steps.map(({ start }, step) => {
    let chance = 0;
    const last = Math.min(steps.length - 1, step + MIN_APART_STEPS);
    for (let other = Math.max(0, step - MIN_APART_STEPS); other <= last; other++) {
      const margin = MATCH_EPOCHS - Math.abs(steps[other]!.start - start);
      chance += remEnds[other]! * Math.min(1, Math.max(0, 0.5 + margin / FADE_EPOCHS));
    }
    return chance;
  });
}

/**
 * The epochs at which one cycle ends and the next starts. There are as many as the model expects,
 * placed by dynamic programming so that the expected number of matches is greatest.
 */
export function pickBoundaries(steps: readonly Step[], remEnds: Float64Array): number[] {
  const chances = computeMatchChances(steps, remEnds);
  const lastStep = steps.length - MIN_CYCLE_STEPS;
  const maxCount = Math.floor((lastStep - MIN_CYCLE_STEPS) / MIN_APART_STEPS) + 1;
  const count = Math.min(maxCount, Math.round(remEnds.reduce((sum, chance) => sum + chance, 0)));

  // best[k][step] is the most expected matches from k + 1 boundaries at or before the step.
  const best: Float64Array[] = [];
  for (let k = 0; k < count; k++) {
    const row = new Float64Array(steps.length).fill(-Infinity);
    for (let step = MIN_CYCLE_STEPS + k * MIN_APART_STEPS; step <= lastStep; step++) {
      const earlier = k === 0 ? 0 : best[k - 1]![step - MIN_APART_STEPS]!;
      row[step] = Math.max(row[step - 1]!, earlier + chances[step]!);
    }
    best.push(row);
  }

  const boundaries: number[] = [];
  let latest = lastStep;
  for (const row of best.reverse()) {
    const step = row.indexOf(row[latest]!);
    boundaries.unshift(steps[step]!.start);
    latest = step - MIN_APART_STEPS;
  }
  return boundaries;
}
