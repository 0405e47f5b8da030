import { computeFeatures, type Features } from '../../packages/domain/src/cycles/computeFeatures';
import type { RemProbabilities } from '../../packages/domain/src/cycles/createRemInference';
import {
  mapPeriods,
  MAX_NREM_STEPS,
  MAX_REM_STEPS,
  type Period,
} from '../../packages/domain/src/cycles/periods';
import {
  listCountedEpochs,
  splitIntoSteps,
  STEP_EPOCHS,
} from '../../packages/domain/src/cycles/splitIntoSteps';
import type { ReferenceNight } from '../referenceNights/readNights';

export type RemPeriods = Omit<RemProbabilities, 'logTotalOdds'>;

export interface TrainingExample {
  features: Features;
  /** The periods that the experts scored, as probabilities of 0 and 1. */
  scored: RemPeriods;
}

/** The reference rules: NREM lasts 15 minutes, and REM after the first needs 5 unbroken. */
const MIN_NREM_EPOCHS = 30;
const SHORTEST_LATER_REM = 'R'.repeat(10);

/** Null for a night with a period that the model cannot express, such as 5 hours without REM. */
export function toTrainingExample({
  stages,
  psg,
  expected,
}: ReferenceNight): TrainingExample | null {
  const steps = splitIntoSteps(stages);
  const count = steps.length;
  const epochs = listCountedEpochs(stages);
  const toStep = (epoch: number): number =>
    Math.min(count, Math.round(epochs.filter((at) => at < epoch).length / STEP_EPOCHS));

  const scored: RemPeriods = {
    remStarts: new Float64Array(count),
    remEnds: new Float64Array(count),
    lengthCounts: mapPeriods(() => new Float64Array(MAX_NREM_STEPS + 1)),
  };
  let from = 0;
  for (const [index, [start, end]] of expected.cycleBounds.entries()) {
    const to = index === expected.cycleBounds.length - 1 ? count : toStep(end);
    const remEpoch =
      index === 0
        ? psg.indexOf('R', start + MIN_NREM_EPOCHS)
        : psg.indexOf(SHORTEST_LATER_REM, start);
    const hasRem = to < count || (remEpoch >= 0 && remEpoch < end && remEpoch <= epochs.at(-1)!);
    const remFrom = hasRem ? Math.max(to - MAX_REM_STEPS, Math.min(toStep(remEpoch), to - 1)) : to;
    if (remFrom <= from || remFrom - from > MAX_NREM_STEPS) return null;

    const nrem: Period = from === 0 ? 'firstNrem' : 'nrem';
    scored.lengthCounts[hasRem ? nrem : 'lastNrem'][remFrom - from]! += 1;
    if (hasRem) {
      scored.lengthCounts[to === count ? 'lastRem' : 'rem'][to - remFrom]! += 1;
      scored.remStarts[remFrom] = 1;
    }
    // A sensor that stops early runs out of steps before the last reference cycle.
    if (to === count) break;
    scored.remEnds[to] = 1;
    from = to;
  }
  return { features: computeFeatures(steps), scored };
}
