import type { Features } from './computeFeatures';
import {
  mapPeriods,
  interpolateLengthWeights,
  MAX_NREM_STEPS,
  MAX_REM_STEPS,
  type ByPeriod,
} from './periods';

/**
 * Weights in log-odds. One way to divide a night into non-REM (NREM) and REM periods scores the sum
 * of the weights that apply to it.
 */
export interface CycleModel {
  /** Per unit of a feature: at REM's first step, at each of its steps, and at the step after it. */
  features: Record<string, [remStart: number, inRem: number, remEnd: number]>;
  /** For a period as long as each of `LENGTH_KNOTS_MIN`. */
  lengths: ByPeriod<number[]>;
}

export interface RemProbabilities {
  /** For each step, the probability that a REM period starts with it. */
  remStarts: Float64Array;
  /** For each step, the probability that a REM period ends just before it: a cycle boundary. */
  remEnds: Float64Array;
  /** The expected number of periods of each length in steps. Only fitting needs it. */
  lengthCounts: ByPeriod<Float64Array>;
  /** The log of the summed odds of all divisions. Only fitting needs it. */
  logTotalOdds: number;
}

/** For each step, the odds that one column of the feature weights gives. */
function computeStepOdds(features: Features, model: CycleModel, column: 0 | 1 | 2): Float64Array {
  const count = features.constant!.length;
  const logOdds = new Float64Array(count + 1);
  for (const [name, values] of Object.entries(features)) {
    const weight = model.features[name]![column];
    for (let step = 0; step < count; step++) logOdds[step]! += weight * values[step]!;
  }
  return logOdds.map(Math.exp);
}

/**
 * Weighs every way to divide a night into alternating NREM and REM periods, NREM first: the
 * forward-backward algorithm of a semi-Markov conditional random field.
 */
export function createRemInference(model: CycleModel): (features: Features) => RemProbabilities {
  const lengthOdds = mapPeriods((period) =>
    Float64Array.from(interpolateLengthWeights(period, model.lengths[period]), Math.exp),
  );

  return (features) => {
    const count = features.constant!.length;
    const startOdds = computeStepOdds(features, model, 0);
    const inRemOdds = computeStepOdds(features, model, 1);
    const endOdds = computeStepOdds(features, model, 2);
    const createZeros = (): Float64Array => new Float64Array(count + 1);

    // Forward: the summed odds of the night before a step, if an NREM or a REM period ends there.
    const toNremEnd = createZeros();
    const toRemEnd = createZeros();
    toRemEnd[0] = 1;
    for (let from = 0; from < count; from++) {
      const nrem = from === 0 ? lengthOdds.firstNrem : lengthOdds.nrem;
      for (let to = from + 1; to <= Math.min(count, from + MAX_NREM_STEPS); to++) {
        const odds = to === count ? lengthOdds.lastNrem : nrem;
        toNremEnd[to]! += toRemEnd[from]! * odds[to - from]!;
      }
      let featureOdds = startOdds[from]!;
      for (let to = from + 1; to <= Math.min(count, from + MAX_REM_STEPS); to++) {
        const odds = to === count ? lengthOdds.lastRem : lengthOdds.rem;
        featureOdds *= inRemOdds[to - 1]!;
        toRemEnd[to]! += toNremEnd[from]! * featureOdds * endOdds[to]! * odds[to - from]!;
      }
    }
    const total = toNremEnd[count]! + toRemEnd[count]!;

    // Backward: the same for the night from that step on, divided by the total.
    const fromNremEnd = createZeros();
    const fromRemEnd = createZeros();
    fromNremEnd[count] = fromRemEnd[count] = 1 / total;
    const lengthCounts = mapPeriods((period) => new Float64Array(lengthOdds[period].length));
    const periods = mapPeriods((period) => ({
      odds: lengthOdds[period],
      expected: lengthCounts[period],
    }));
    for (let from = count - 1; from >= 0; from--) {
      const nrem = from === 0 ? periods.firstNrem : periods.nrem;
      for (let to = from + 1; to <= Math.min(count, from + MAX_NREM_STEPS); to++) {
        const { odds, expected } = to === count ? periods.lastNrem : nrem;
        const rest = odds[to - from]! * fromNremEnd[to]!;
        fromRemEnd[from]! += rest;
        expected[to - from]! += toRemEnd[from]! * rest;
      }
      let featureOdds = startOdds[from]!;
      for (let to = from + 1; to <= Math.min(count, from + MAX_REM_STEPS); to++) {
        const { odds, expected } = to === count ? periods.lastRem : periods.rem;
        featureOdds *= inRemOdds[to - 1]!;
        const rest = featureOdds * endOdds[to]! * odds[to - from]! * fromRemEnd[to]!;
        fromNremEnd[from]! += rest;
        expected[to - from]! += toNremEnd[from]! * rest;
      }
    }

    const remEnds = toRemEnd.slice(0, count).map((odds, step) => odds * fromRemEnd[step]!);
    remEnds[0] = 0;
    const remStarts = toNremEnd.slice(0, count).map((odds, step) => odds * fromNremEnd[step]!);
    return { remStarts, remEnds, lengthCounts, logTotalOdds: Math.log(total) };
  };
}
