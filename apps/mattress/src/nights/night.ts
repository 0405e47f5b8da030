import type { RecordingUpload } from '@smart-mattress/contract';

/** A recording that has no date yet. */
export interface Night extends Omit<RecordingUpload, 'inBedAt'> {
  /** From the midnight that begins its date, so 00:30 is 1470. */
  bedtimeMin: number;
}
