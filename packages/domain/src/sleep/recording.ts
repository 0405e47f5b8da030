import { MINUTE_MS, SECOND_MS, type Instant } from '../time';

export const EPOCH_MS = 30 * SECOND_MS;
export const EPOCHS_PER_MINUTE = MINUTE_MS / EPOCH_MS;
export const MAX_EPOCHS = 24 * 60 * EPOCHS_PER_MINUTE;
export const MAX_MOVEMENT = 100;

export const STAGES = ['awake', 'light', 'deep'] as const;
export type Stage = (typeof STAGES)[number];

export const STAGE_CODES = { awake: 'a', light: 'l', deep: 'd', missed: '-' } as const;
export const STAGES_PATTERN = /^[ald-]+$/;

export interface Recording {
  inBedAt: Instant;
  /** One of `STAGE_CODES` per epoch. */
  stages: string;
  /** 0 to 100 per epoch. */
  movement: readonly number[];
}

/** Null for an epoch that the sensor missed. */
export function stageOf(code: string | undefined): Stage | null {
  return STAGES.find((stage) => STAGE_CODES[stage] === code) ?? null;
}

/** -1 when there is no sleep. */
export function firstSleepEpoch(stages: string): number {
  return stages.search(/[ld]/);
}

export function outOfBedAt({ inBedAt, stages }: Pick<Recording, 'inBedAt' | 'stages'>): Instant {
  return inBedAt + stages.length * EPOCH_MS;
}
