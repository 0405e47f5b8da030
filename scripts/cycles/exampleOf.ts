import { cuesOf, type Cues } from '../../packages/domain/src/cycles/cuesOf';
import {
  byPeriod,
  MAX_NREM_STEPS,
  MAX_REM_STEPS,
  type Period,
} from '../../packages/domain/src/cycles/periods';
import type { RemBelief } from '../../packages/domain/src/cycles/remInference';
import { sleepEpochsOf, STEP_EPOCHS, stepsOf } from '../../packages/domain/src/cycles/stepsOf';
import type { ReferenceNight } from '../referenceNights/readNights';

export type Division = Omit<RemBelief, 'logTotal'>;

export interface Example {
  cues: Cues;
  /** The scorers' periods, as a belief held with certainty. */
  truth: Division;
}

/** The reference rules: NREM lasts 15 minutes, and REM after the first needs 5 unbroken. */
const MIN_NREM_EPOCHS = 30;
const LATER_REM = 'R'.repeat(10);

/** Null for a night with a period that the model cannot express, such as 5 hours without REM. */
export function exampleOf({ stages, psg, expected }: ReferenceNight): Example | null {
  const steps = stepsOf(stages);
  const count = steps.length;
  const asleep = sleepEpochsOf(stages);
  const stepAt = (epoch: number): number =>
    Math.min(count, Math.round(asleep.filter((at) => at < epoch).length / STEP_EPOCHS));

  const truth: Division = {
    starts: new Float64Array(count),
    ends: new Float64Array(count),
    lengths: byPeriod(() => new Float64Array(MAX_NREM_STEPS + 1)),
  };
  let from = 0;
  for (const [index, [start, end]] of expected.cycleBounds.entries()) {
    const to = index === expected.cycleBounds.length - 1 ? count : stepAt(end);
    const remEpoch =
      index === 0 ? psg.indexOf('R', start + MIN_NREM_EPOCHS) : psg.indexOf(LATER_REM, start);
    const hasRem = to < count || (remEpoch >= 0 && remEpoch < end);
    const remFrom = hasRem ? Math.max(to - MAX_REM_STEPS, Math.min(stepAt(remEpoch), to - 1)) : to;
    if (remFrom <= from || remFrom - from > MAX_NREM_STEPS) return null;

    const nrem: Period = from === 0 ? 'firstNrem' : 'nrem';
    truth.lengths[hasRem ? nrem : 'lastNrem'][remFrom - from]! += 1;
    if (hasRem) {
      truth.lengths[to === count ? 'lastRem' : 'rem'][to - remFrom]! += 1;
      truth.starts[remFrom] = 1;
    }
    if (to < count) truth.ends[to] = 1;
    from = to;
  }
  return { cues: cuesOf(steps), truth };
}
