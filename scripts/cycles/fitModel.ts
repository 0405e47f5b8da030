import { computeFeatures, type Features } from '../../packages/domain/src/cycles/computeFeatures';
import {
  createRemInference,
  type CycleModel,
} from '../../packages/domain/src/cycles/createRemInference';
import {
  interpolateLengthWeights,
  LENGTH_KNOTS_MIN,
  mapPeriods,
} from '../../packages/domain/src/cycles/periods';
import { toSensorNights, type ReferenceNight } from '../referenceNights/readNights';
import { addScaled, dot, minimise } from './minimise';
import { toTrainingExample, type RemPeriods, type TrainingExample } from './toTrainingExample';

/** Standard deviations of the weights' normal priors, which limit overfitting. */
const PRIOR_SD = { remStartOrEnd: 0.7, inRem: 0.15, length: 3 };
const DECIMALS = 3;

const FEATURE_NAMES = Object.keys(computeFeatures([]));
/** For each knot of a period, its interpolation weight at every length. */
const KNOT_CURVES = mapPeriods((period) =>
  LENGTH_KNOTS_MIN[period].map((_, knot, knots) =>
    interpolateLengthWeights(
      period,
      knots.map((__, other) => Number(other === knot)),
    ),
  ),
);

export function listWeights({ features, lengths }: CycleModel): number[] {
  return [...Object.values(features), ...Object.values(lengths)].flat();
}

/** `nextWeight` is asked for the weights in the order of `listWeights`. */
function buildModel(nextWeight: (priorSd: number) => number): CycleModel {
  const { remStartOrEnd, inRem, length } = PRIOR_SD;
  return {
    features: Object.fromEntries(
      FEATURE_NAMES.map((name) => [
        name,
        [nextWeight(remStartOrEnd), nextWeight(inRem), nextWeight(remStartOrEnd)],
      ]),
    ),
    lengths: mapPeriods((period) => LENGTH_KNOTS_MIN[period].map(() => nextWeight(length))),
  };
}

/** What each weight is multiplied by in the score of these periods, in the order of `listWeights`. */
function sumFeatures(
  features: Features,
  { remStarts, remEnds, lengthCounts }: RemPeriods,
): number[] {
  let inRemNow = 0;
  const inRem = remStarts.map((start, step) => (inRemNow += start - remEnds[step]!));
  const sumWeighted = (values: number[], chances: Float64Array): number => {
    let sum = 0;
    for (let at = 0; at < values.length; at++) sum += values[at]! * chances[at]!;
    return sum;
  };
  return [
    ...Object.values(features).map((values) =>
      [remStarts, inRem, remEnds].map((chances) => sumWeighted(values, chances)),
    ),
    ...Object.values(
      mapPeriods((period) =>
        KNOT_CURVES[period].map((curve) => sumWeighted(curve, lengthCounts[period])),
      ),
    ),
  ].flat();
}

/** A night that a sensor staged too gives two examples, so that one model serves both kinds. */
export function listTrainingExamples(nights: readonly ReferenceNight[]): TrainingExample[] {
  return [...nights, ...toSensorNights(nights)].flatMap((night) => toTrainingExample(night) ?? []);
}

/** The weights under which the experts' REM periods are likeliest, given the three stages. */
export function fitModel(nights: readonly ReferenceNight[]): CycleModel {
  const examples = listTrainingExamples(nights);
  if (examples.length === 0) throw new Error('None of the nights can be learnt from.');
  const priorSds = listWeights(buildModel((priorSd) => priorSd));
  const zeros = priorSds.map(() => 0);
  const scoredSums = examples.reduce(
    (sums, { features, scored }) => addScaled(sums, sumFeatures(features, scored)),
    zeros,
  );

  // A point holds each weight divided by its prior's deviation, which makes the search quicker.
  const toModel = (point: number[], round = (weight: number): number => weight): CycleModel => {
    let index = 0;
    return buildModel((priorSd) => round(priorSd * point[index++]!));
  };
  // The value is the negative log of the posterior probability.
  const best = minimise((point) => {
    const model = toModel(point);
    const inferRem = createRemInference(model);
    let value = dot(point, point) / 2 - dot(listWeights(model), scoredSums);
    let expectedSums = zeros;
    for (const { features } of examples) {
      const probabilities = inferRem(features);
      value += probabilities.logTotalOdds;
      expectedSums = addScaled(expectedSums, sumFeatures(features, probabilities));
    }
    const errors = addScaled(expectedSums, scoredSums, -1);
    return { value, gradient: point.map((at, index) => at + priorSds[index]! * errors[index]!) };
  }, zeros);
  return toModel(best, (weight) => Number(weight.toFixed(DECIMALS)));
}
