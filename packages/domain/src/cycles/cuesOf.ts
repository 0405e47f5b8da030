import { STAGE_CODES } from '../sleep';
import { knotShare } from './knotShare';
import { STEP_MIN, type Step } from './stepsOf';

/** Named signs of REM, each with one value per step, mostly between 0 and 1. */
export type Cues = Record<string, number[]>;

const FADE_MIN = [3, 10, 30];
const DEEP_KNOTS_MIN = [0, 6, 15, 30, 60, 120];
const WAKE_KNOTS_MIN = [0, 3, 9, 24, 60];
/** REM grows through the night; the reference nights say nothing of sleep beyond this. */
const FULL_NIGHT_MIN = 480;

/** One value per edge between steps, both ends included, from the steps before that edge. */
type LookBack = (signal: readonly number[]) => number[];

function scan(first: number, next: (soFar: number, value: number) => number): LookBack {
  return (signal) => {
    const values = [first];
    signal.forEach((value, step) => values.push(next(values[step]!, value)));
    return values;
  };
}

function fadingMean(fadeMin: number): LookBack {
  const kept = Math.exp(-STEP_MIN / fadeMin);
  return scan(0, (mean, value) => kept * mean + (1 - kept) * value);
}

const minutesSince = scan(Infinity, (minutes, value) => (value > 0 ? 0 : minutes + STEP_MIN));

/** What lies behind and ahead of each step's start. */
function bothWays(signal: readonly number[], look: LookBack): [string, number[]][] {
  return [
    ['behind', look(signal).slice(0, -1)],
    [
      'ahead',
      look([...signal].reverse())
        .slice(1)
        .reverse(),
    ],
  ];
}

export function cuesOf(steps: readonly Step[]): Cues {
  const deep = steps.map(({ stages }) => Number(stages.includes(STAGE_CODES.deep)));
  const awakeEpochs = steps.map(({ stages }) => stages.split(STAGE_CODES.awake).length - 1);
  const waking = awakeEpochs.map(Math.sign);
  const wakeLength = awakeEpochs.map((epochs) => Math.log1p(epochs) / 2);

  const cues: Cues = {
    always: steps.map(() => 1),
    'time asleep': steps.map((_, step) => 2 * Math.min(1, (step * STEP_MIN) / FULL_NIGHT_MIN) - 1),
  };
  for (const [name, signal] of Object.entries({ deep, waking, 'wake length': wakeLength })) {
    for (const fadeMin of FADE_MIN) {
      for (const [side, means] of bothWays(signal, fadingMean(fadeMin))) {
        cues[`${name} in about ${fadeMin} min ${side}`] = means.map((mean) => 2 * mean);
      }
    }
  }
  for (const [name, signal, knots] of [
    ['deep', deep, DEEP_KNOTS_MIN],
    ['waking', waking, WAKE_KNOTS_MIN],
  ] as const) {
    for (const [side, minutes] of bothWays(signal, minutesSince)) {
      // The last knot, "far away", is what the others are measured against.
      knots.slice(0, -1).forEach((knot, index) => {
        const shares = minutes.map((distance) => knotShare(knots, index, distance));
        cues[`nearest ${name} ${knot} min ${side}`] = shares;
      });
    }
  }
  return cues;
}
