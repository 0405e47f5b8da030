import type { RecordingUpload } from '@smart-mattress/contract';
import { EPOCHS_PER_MINUTE } from '@smart-mattress/domain';

/** A recording that has no date yet. */
export interface Night extends Omit<RecordingUpload, 'inBedAt'> {
  /** From the midnight that begins its date, so 00:30 is 1470. */
  bedtimeMin: number;
}

export interface NightOfLife {
  /** The recordings of the main sleep, in order. */
  sleep: Night[];
  /** Naps, and sits on the bed. */
  others: Night[];
}

export function riseMinOf({ bedtimeMin, stages }: Night): number {
  return bedtimeMin + stages.length / EPOCHS_PER_MINUTE;
}
