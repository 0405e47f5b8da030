import { STAGE_CODES } from '../sleep';
import { interpolationWeight } from './interpolationWeight';
import { computeMinutesToNearest, computeNearbyShare, SIDES } from './nearbySteps';
import { STEP_MIN, type Step } from './splitIntoSteps';

/** The model's inputs by name, with one value for each step, scaled to lie between -2 and 2. */
export type Features = Record<string, number[]>;

const DECAYS_MIN = [3, 10, 30];
const DEEP_KNOTS_MIN = [0, 6, 15, 30, 60, 120];
const WAKING_KNOTS_MIN = [0, 3, 9, 24, 60];
const LONGER_WAKING_KNOTS_MIN = [0, 9, 30, 60, 100];
/** A sensor is often wrong about the briefest wakings, so longer ones have features of their own. */
const MEDIUM_WAKING_EPOCHS = 3;
const LONG_WAKING_EPOCHS = 12;
/** REM grows through the night. The reference nights say nothing of sleep beyond this. */
const FULL_NIGHT_MIN = 480;

function computeShareFeatures(name: string, flags: readonly boolean[]): Features {
  const features: Features = {};
  for (const decayMin of DECAYS_MIN) {
    const shares = computeNearbyShare(flags, decayMin);
    for (const side of SIDES) {
      features[`${name} in about ${decayMin} min ${side}`] = shares[side].map((share) => 2 * share);
    }
  }
  return features;
}

function computeDistanceFeatures(
  name: string,
  flags: readonly boolean[],
  knots: readonly number[],
): Features {
  const features: Features = {};
  const minutes = computeMinutesToNearest(flags);
  for (const side of SIDES) {
    // The last knot gets no feature: it is the baseline that the others are measured against.
    knots.slice(0, -1).forEach((knot, index) => {
      const weights = minutes[side].map((distance) => interpolationWeight(knots, index, distance));
      features[`nearest ${name} ${knot} min ${side}`] = weights;
    });
  }
  return features;
}

export function computeFeatures(steps: readonly Step[]): Features {
  const perStep = (valueAt: (at: number) => number): number[] => steps.map((_, at) => valueAt(at));
  const hasDeep = steps.map(({ stages }) => stages.includes(STAGE_CODES.deep));
  const hasMissed = steps.map(({ stages }) => stages.includes(STAGE_CODES.missed));
  const awakeEpochs = steps.map(({ stages }) => stages.split(STAGE_CODES.awake).length - 1);
  const hasWaking = awakeEpochs.map((epochs) => epochs > 0);
  const hasMediumWaking = awakeEpochs.map((epochs) => epochs >= MEDIUM_WAKING_EPOCHS);
  const hasLongWaking = awakeEpochs.map((epochs) => epochs >= LONG_WAKING_EPOCHS);

  const toDeep = computeMinutesToNearest(hasDeep);
  const toWaking = computeMinutesToNearest(hasWaking);
  const deepShare = computeNearbyShare(hasDeep, 30);
  const wakingShare = computeNearbyShare(hasWaking, 10);
  const lateness = perStep((at) => 2 * Math.min(1, (at * STEP_MIN) / FULL_NIGHT_MIN) - 1);
  const timesLateness = (values: number[]): number[] =>
    perStep((at) => 2 * values[at]! * lateness[at]!);
  const ifJustWoke = (valueAt: (at: number) => number): number[] =>
    perStep((at) => (hasWaking[at - 1] ? valueAt(at) : 0));

  return {
    constant: perStep(() => 1),
    late: lateness,
    ...computeShareFeatures('deep', hasDeep),
    ...computeShareFeatures('waking', hasWaking),
    ...computeShareFeatures('missed', hasMissed),
    ...computeDistanceFeatures('deep', hasDeep, DEEP_KNOTS_MIN),
    ...computeDistanceFeatures('waking', hasWaking, WAKING_KNOTS_MIN),
    ...computeDistanceFeatures('medium waking', hasMediumWaking, LONGER_WAKING_KNOTS_MIN),
    ...computeDistanceFeatures('long waking', hasLongWaking, LONGER_WAKING_KNOTS_MIN),
    'late, just woke': timesLateness(ifJustWoke(() => 1)),
    'late, deep before': timesLateness(deepShare.before),
    'late, deep after': timesLateness(deepShare.after),
    'late, waking before': timesLateness(wakingShare.before),
    'late, waking after': timesLateness(wakingShare.after),
    'just woke, unbroken sleep before': ifJustWoke((at) =>
      Math.min(1, toWaking.before[at - 1]! / 30),
    ),
    'just woke, unbroken sleep after': ifJustWoke((at) => Math.min(1, toWaking.after[at]! / 30)),
    'just woke, deep before': ifJustWoke((at) => Math.exp(-toDeep.before[at]! / 12)),
    'deep both before and after': perStep(
      (at) => 2 * Math.exp(-(toDeep.before[at]! + toDeep.after[at]!) / 30),
    ),
    'both deep and waking before': perStep(
      (at) => 2 * Math.exp(-toDeep.before[at]! / 15 - toWaking.before[at]! / 10),
    ),
    'deep comes sooner than waking': perStep((at) =>
      toDeep.after[at]! < toWaking.after[at]! ? Math.exp(-toDeep.after[at]! / 40) : 0,
    ),
  };
}
