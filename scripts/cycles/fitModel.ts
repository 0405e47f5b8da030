import { cuesOf, type Cues } from '../../packages/domain/src/cycles/cuesOf';
import { byPeriod, LENGTH_KNOTS_MIN, lengthCurve } from '../../packages/domain/src/cycles/periods';
import { remInference, type CycleModel } from '../../packages/domain/src/cycles/remInference';
import { exampleOf, type Division } from './exampleOf';
import { dot, minimise, plus } from './minimise';
import type { ReferenceNight } from '../referenceNights/readNights';

/** Standard deviations of the weights' normal priors, which hold back overfitting. */
const PRIOR = { edge: 1, during: 0.25, length: 3 };
const DECIMALS = 3;

const CUE_NAMES = Object.keys(cuesOf([]));
const KNOT_CURVES = byPeriod((period) =>
  LENGTH_KNOTS_MIN[period].map((_, knot, knots) =>
    lengthCurve(
      period,
      knots.map((__, other) => Number(other === knot)),
    ),
  ),
);

export function weightsOf({ cues, lengths }: CycleModel): number[] {
  return [...Object.values(cues), ...Object.values(lengths)].flat();
}

/** Builds a model from `next`, which is asked for the weights in the order of `weightsOf`. */
function modelFrom(next: (prior: number) => number): CycleModel {
  return {
    cues: Object.fromEntries(
      CUE_NAMES.map((name) => [name, [next(PRIOR.edge), next(PRIOR.during), next(PRIOR.edge)]]),
    ),
    lengths: byPeriod((period) => LENGTH_KNOTS_MIN[period].map(() => next(PRIOR.length))),
  };
}

/** How much each weight counts towards the score of a division, in the order of `weightsOf`. */
function usesOf(cues: Cues, { starts, ends, lengths }: Division): number[] {
  let inRem = 0;
  const during = starts.map((start, step) => (inRem += start - ends[step]!));
  const total = (values: number[], chances: Float64Array): number => {
    let sum = 0;
    for (let at = 0; at < values.length; at++) sum += values[at]! * chances[at]!;
    return sum;
  };
  return [
    ...Object.values(cues).map((values) => [starts, during, ends].map((of) => total(values, of))),
    ...Object.values(
      byPeriod((period) => KNOT_CURVES[period].map((curve) => total(curve, lengths[period]))),
    ),
  ].flat();
}

/** The weights under which the scorers' REM periods are likeliest, given the three stages. */
export function fitModel(nights: readonly ReferenceNight[]): CycleModel {
  const examples = nights.flatMap((night) => exampleOf(night) ?? []);
  if (examples.length === 0) throw new Error('None of the nights can be learnt from.');
  const priors = weightsOf(modelFrom((prior) => prior));
  const zeros = priors.map(() => 0);
  const seen = examples.reduce((sum, { cues, truth }) => plus(sum, usesOf(cues, truth)), zeros);

  // The search runs in units of each weight's prior, which also evens out its slopes.
  const modelAt = (point: number[], round = (weight: number): number => weight): CycleModel => {
    let index = 0;
    return modelFrom((prior) => round(prior * point[index++]!));
  };
  const best = minimise((point) => {
    const model = modelAt(point);
    const inferRem = remInference(model);
    let value = dot(point, point) / 2 - dot(weightsOf(model), seen);
    let surplus = plus(zeros, seen, -1);
    for (const { cues } of examples) {
      const belief = inferRem(cues);
      value += belief.logTotal;
      surplus = plus(surplus, usesOf(cues, belief));
    }
    return { value, gradient: point.map((at, index) => at + priors[index]! * surplus[index]!) };
  }, zeros);
  return modelAt(best, (weight) => Number(weight.toFixed(DECIMALS)));
}
