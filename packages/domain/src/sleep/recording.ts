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

export function countEpochs(stages: string, code: string): number {
  return stages.length - stages.replaceAll(code, '').length;
}

export function countSleepEpochs(stages: string): number {
  return countEpochs(stages, STAGE_CODES.light) + countEpochs(stages, STAGE_CODES.deep);
}

/** The nearest edge between epochs, counted from `inBedAt`. */
export function epochAt({ inBedAt }: Pick<Recording, 'inBedAt'>, instant: Instant): number {
  return Math.round((instant - inBedAt) / EPOCH_MS);
}

/** Epochs `[start, end)`, as a recording of their own. */
export function sliceRecording(recording: Recording, start: number, end?: number): Recording {
  return {
    inBedAt: recording.inBedAt + start * EPOCH_MS,
    stages: recording.stages.slice(start, end),
    movement: recording.movement.slice(start, end),
  };
}

/** The instants `[from, to)`. */
export interface TimeSpan {
  from: Instant;
  to: Instant;
}

export function spanOf(recording: Pick<Recording, 'inBedAt' | 'stages'>): TimeSpan {
  return { from: recording.inBedAt, to: outOfBedAt(recording) };
}

export function middleOf({ from, to }: TimeSpan): Instant {
  return Math.floor((from + to) / 2);
}

/** The time that two spans share. When they lie apart, it is minus the gap. */
export function overlapMs(a: TimeSpan, b: TimeSpan): number {
  return Math.min(a.to, b.to) - Math.max(a.from, b.from);
}
