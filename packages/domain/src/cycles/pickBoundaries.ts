import { EPOCHS_PER_MINUTE } from '../sleep';
import { STEP_MIN, type Step } from './stepsOf';

/** A boundary this near to the true one is right. */
export const TOLERANCE_EPOCHS = 15 * EPOCHS_PER_MINUTE;
/** The credit fades over this span, centred on the tolerance, as steps only place REM roughly. */
const FADE_EPOCHS = 8 * EPOCHS_PER_MINUTE;
/** Wide enough that two picks never claim the same true boundary. */
const MIN_APART_STEPS = 45 / STEP_MIN;
/** The least sleep that counts as a cycle. */
export const MIN_CYCLE_STEPS = 15 / STEP_MIN;

/** Per step, the chance that a boundary placed there is right. */
function hitChances(steps: readonly Step[], ends: Float64Array): number[] {
  return steps.map(({ start }, step) => {
    let chance = 0;
    const last = Math.min(steps.length - 1, step + MIN_APART_STEPS);
    for (let other = Math.max(0, step - MIN_APART_STEPS); other <= last; other++) {
      const slack = TOLERANCE_EPOCHS - Math.abs(steps[other]!.start - start);
      chance += ends[other]! * Math.min(1, Math.max(0, 0.5 + slack / FADE_EPOCHS));
    }
    return chance;
  });
}

/** The epochs of the expected number of boundaries, placed so that most are likely to be right. */
export function pickBoundaries(steps: readonly Step[], ends: Float64Array): number[] {
  const chances = hitChances(steps, ends);
  const last = steps.length - MIN_CYCLE_STEPS;
  const room = Math.floor((last - MIN_CYCLE_STEPS) / MIN_APART_STEPS) + 1;
  const count = Math.min(room, Math.round(ends.reduce((sum, chance) => sum + chance, 0)));

  // best[k][step] is the most expected hits from k + 1 boundaries at or before the step.
  const best: Float64Array[] = [];
  for (let k = 0; k < count; k++) {
    const row = new Float64Array(steps.length).fill(-Infinity);
    for (let step = MIN_CYCLE_STEPS + k * MIN_APART_STEPS; step <= last; step++) {
      const earlier = k === 0 ? 0 : best[k - 1]![step - MIN_APART_STEPS]!;
      row[step] = Math.max(row[step - 1]!, earlier + chances[step]!);
    }
    best.push(row);
  }

  const boundaries: number[] = [];
  let latest = last;
  for (const row of best.reverse()) {
    const step = row.indexOf(row[latest]!);
    boundaries.unshift(steps[step]!.start);
    latest = step - MIN_APART_STEPS;
  }
  return boundaries;
}
