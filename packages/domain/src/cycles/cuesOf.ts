import { STAGE_CODES } from '../sleep';
import { knotShare } from './knotShare';
import { STEP_MIN, type Step } from './stepsOf';
import { fadingMean, minutesTo, SIDES, type Surroundings } from './surroundings';

/** Named signs of REM, each with one value per step, of the order of 1. */
export type Cues = Record<string, number[]>;

const FADE_MIN = [3, 10, 30];
const DEEP_KNOTS_MIN = [0, 6, 15, 30, 60, 120];
const WAKE_KNOTS_MIN = [0, 3, 9, 24, 60];
/** REM grows through the night; the reference nights say nothing of sleep beyond this. */
const FULL_NIGHT_MIN = 480;

function amountCues(name: string, signal: readonly number[]): Cues {
  const cues: Cues = {};
  for (const fadeMin of FADE_MIN) {
    const means = fadingMean(signal, fadeMin);
    for (const side of SIDES) {
      cues[`${name} in about ${fadeMin} min ${side}`] = means[side].map((mean) => 2 * mean);
    }
  }
  return cues;
}

function distanceCues(name: string, minutes: Surroundings, knots: readonly number[]): Cues {
  const cues: Cues = {};
  for (const side of SIDES) {
    // The last knot, "far away", is what the others are measured against.
    knots.slice(0, -1).forEach((knot, index) => {
      const shares = minutes[side].map((distance) => knotShare(knots, index, distance));
      cues[`nearest ${name} ${knot} min ${side}`] = shares;
    });
  }
  return cues;
}

export function cuesOf(steps: readonly Step[]): Cues {
  const perStep = (valueAt: (at: number) => number): number[] => steps.map((_, at) => valueAt(at));
  const deep = steps.map(({ stages }) => Number(stages.includes(STAGE_CODES.deep)));
  const awakeEpochs = steps.map(({ stages }) => stages.split(STAGE_CODES.awake).length - 1);
  const waking = awakeEpochs.map(Math.sign);
  const wakeLength = awakeEpochs.map((epochs) => Math.log1p(epochs) / 2);
  const justWoke = perStep((at) => waking[at - 1] ?? 0);
  const toDeep = minutesTo(deep);
  const toWaking = minutesTo(waking);
  const [nearDeep, nearWaking] = [fadingMean(deep, 30), fadingMean(waking, 10)];

  const lateness = perStep((at) => 2 * Math.min(1, (at * STEP_MIN) / FULL_NIGHT_MIN) - 1);
  const late = (values: number[]): number[] => perStep((at) => 2 * values[at]! * lateness[at]!);
  const onWaking = (valueAt: (at: number) => number): number[] =>
    perStep((at) => (justWoke[at] ? valueAt(at) : 0));

  return {
    always: perStep(() => 1),
    late: lateness,
    ...amountCues('deep', deep),
    ...amountCues('waking', waking),
    ...amountCues('wake length', wakeLength),
    ...distanceCues('deep', toDeep, DEEP_KNOTS_MIN),
    ...distanceCues('waking', toWaking, WAKE_KNOTS_MIN),
    'late, just woke': late(justWoke),
    'late, deep behind': late(nearDeep.behind),
    'late, deep ahead': late(nearDeep.ahead),
    'late, waking behind': late(nearWaking.behind),
    'late, waking ahead': late(nearWaking.ahead),
    'just woke from unbroken sleep': onWaking((at) => Math.min(1, toWaking.behind[at - 1]! / 30)),
    'just woke, unbroken sleep ahead': onWaking((at) => Math.min(1, toWaking.ahead[at]! / 30)),
    'just woke near deep': onWaking((at) => Math.exp(-toDeep.behind[at]! / 12)),
    'short gap in deep': perStep(
      (at) => 2 * Math.exp(-(toDeep.behind[at]! + toDeep.ahead[at]!) / 30),
    ),
    'deep and waking just behind': perStep(
      (at) => 2 * Math.exp(-toDeep.behind[at]! / 15 - toWaking.behind[at]! / 10),
    ),
    'unbroken way to deep': perStep((at) =>
      toDeep.ahead[at]! < toWaking.ahead[at]! ? Math.exp(-toDeep.ahead[at]! / 40) : 0,
    ),
  };
}
