import { EPOCHS_PER_MINUTE, STAGE_CODES, type ringsNow } from '@smart-mattress/domain';
import type { ReferenceNight } from '../referenceNights/readNights';

const FIRST_SET_EPOCH = 5 * 60 * EPOCHS_PER_MINUTE;
const EPOCHS_BETWEEN_SET_TIMES = 15 * EPOCHS_PER_MINUTE;
const NEAR_DEEP_EPOCHS = 5 * EPOCHS_PER_MINUTE;

export type WakeRule = typeof ringsNow;

export interface Figures {
  /** The share of rings that follow an awake epoch. */
  stirring: number;
  /** The share of rings with deep sleep in the 5 minutes before. */
  nearDeep: number;
  /** The mean sleep between the ring and the set time. */
  givenUpMin: number;
}

/** One set time on one night, so each share is 0 or 1. */
export interface Trial extends Figures {
  night: ReferenceNight;
}

export const FIXED_ALARM: WakeRule = () => false;

/**
 * Tries a set time every 15 minutes, from 5 hours in bed to the end of the last sleep. The rule
 * sees `seenStages` up to the present, and each ring is judged by the night's `stages`.
 */
export function runTrials(
  night: ReferenceNight,
  rule: WakeRule,
  windowMin: number,
  seenStages: string = night.stages,
): Trial[] {
  const { stages } = night;
  const movement = night.movement?.map((value) => value ?? 0);
  const sleepEnd = stages.search(/[ld][a-]*$/) + 1;
  const trials: Trial[] = [];
  for (let setAt = FIRST_SET_EPOCH; setAt <= sleepEnd; setAt += EPOCHS_BETWEEN_SET_TIMES) {
    let now = setAt - windowMin * EPOCHS_PER_MINUTE;
    while (now < setAt && !rule(seenStages.slice(0, now), setAt - now, movement?.slice(0, now))) {
      now++;
    }
    trials.push({
      night,
      stirring: Number(stages[now - 1] === STAGE_CODES.awake),
      nearDeep: Number(stages.slice(now - NEAR_DEEP_EPOCHS, now).includes(STAGE_CODES.deep)),
      givenUpMin: stages.slice(now, setAt).replace(/[a-]/g, '').length / EPOCHS_PER_MINUTE,
    });
  }
  return trials;
}

export function averageTrials(trials: readonly Trial[]): Figures {
  const mean = (name: keyof Figures): number =>
    trials.reduce((sum, trial) => sum + trial[name], 0) / trials.length;
  return { stirring: mean('stirring'), nearDeep: mean('nearDeep'), givenUpMin: mean('givenUpMin') };
}
