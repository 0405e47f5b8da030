import { EPOCHS_PER_MINUTE, MAX_MOVEMENT, STAGE_CODES } from '@smart-mattress/domain';
import type { LocalDate, Stage } from '@smart-mattress/domain';

import { diceFor, type Dice } from './dice';
import type { Night } from './night';
import { SLEEPERS, type Sleeper, type SleepPlan } from './sleepers';

/** Each cycle has this share of the deep sleep of the one before. */
const DEEP_DECAY = 0.55;

/** The chance that an epoch has a real movement, and its typical size. */
const MOVEMENT: Record<Stage, { chance: number; size: number }> = {
  awake: { chance: 0.8, size: 32 },
  light: { chance: 0.07, size: 12 },
  deep: { chance: 0.01, size: 6 },
};

type Bout = [stage: Stage, minutes: number];

/** Down through light sleep to deep, back up for the long light stretch, and often a waking. */
function cycleBouts(dice: Dice, index: number, unrest: number): Bout[] {
  const length = dice.around(index === 0 ? 85 : 98, 0.12);
  const descent = dice.around(11 + 5 * index, 0.3);
  const deep = dice.around(48 * (1 - 0.7 * unrest) * DEEP_DECAY ** index, 0.25);
  const rest = Math.max(15, length - descent - deep);
  const maybe = (chance: number, minutes: number): number =>
    dice.uniform() < chance ? minutes : 0;
  const firstPart = 0.4 + 0.4 * dice.uniform();
  const stirsAt = 0.2 + 0.6 * dice.uniform();
  return [
    ['light', descent],
    ['deep', deep < 3 ? 0 : deep * firstPart],
    ['light', maybe(0.5, dice.around(3, 0.5))],
    ['deep', deep < 8 ? 0 : deep * (1 - firstPart)],
    ['light', rest * stirsAt],
    ['awake', maybe(0.25 + 0.6 * unrest, dice.around(1 + 7 * unrest, 0.6))],
    ['light', rest * (1 - stirsAt)],
    ['awake', maybe(0.6 + 0.4 * unrest, dice.around(1.5 + 14 * unrest, 0.6))],
  ];
}

function repeat([stage, minutes]: Bout): Stage[] {
  return Array<Stage>(Math.round(minutes * EPOCHS_PER_MINUTE)).fill(stage);
}

function movementOf(dice: Dice, stage: Stage, previous: Stage | undefined): number {
  // Sleepers tend to turn over as they come up from deep sleep.
  const isSurfacing = previous === 'deep' && stage === 'light';
  const { chance, size } = MOVEMENT[isSurfacing ? 'awake' : stage];
  if (dice.uniform() >= chance) return stage === 'deep' ? 0 : Math.floor(dice.uniform() * 3);
  return Math.min(MAX_MOVEMENT, Math.ceil(dice.around(size, 0.55)));
}

function record(dice: Dice, bedtimeMin: number, stages: Stage[]): Night {
  return {
    bedtimeMin,
    stages: stages.map((stage) => STAGE_CODES[stage]).join(''),
    movement: stages.map((stage, index) => movementOf(dice, stage, stages[index - 1])),
    simulated: true,
  };
}

export function generateTimeAwake(dice: Dice, fromMin: number, minutes: number): Night {
  return record(dice, fromMin, repeat(['awake', minutes]));
}

export function generateSleep(dice: Dice, { riseMin, unrest, ...plan }: SleepPlan): Night {
  const bedtimeMin = Math.round(plan.bedtimeMin);
  const lieIn = repeat(['awake', dice.around(4 + 6 * unrest, 0.5)]);
  const sleepEpochs = Math.round((riseMin - bedtimeMin) * EPOCHS_PER_MINUTE) - lieIn.length;

  const sleep = repeat(['awake', dice.around(8 + 40 * unrest ** 1.5, 0.3)]);
  for (let index = 0; sleep.length < sleepEpochs; index++) {
    sleep.push(...cycleBouts(dice, index, unrest).flatMap(repeat));
  }
  return record(dice, bedtimeMin, [...sleep.slice(0, sleepEpochs), ...lieIn]);
}

/** A made-up night's sleep, in one piece. The same arguments always give the same one. */
export function generateNight(seed: number, date: LocalDate, sleeper: Sleeper = 'ordinary'): Night {
  const dice = diceFor(seed, date);
  return generateSleep(dice, SLEEPERS[sleeper](dice, date));
}
