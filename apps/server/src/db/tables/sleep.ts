import type { Instant, LocalDate } from '@smart-mattress/domain';

import type { Flag, Json } from './columns';

export interface RecordingRow {
  ownerId: string;
  inBedAt: Instant;
  mattressId: string;
  timeZone: string;
  simulated: Flag;
  stages: string;
  /** One byte per epoch. */
  movement: Buffer;
}

/** Its times and totals are those of the part kept. `stages` and `movement` are as recorded. */
export interface SessionRow extends RecordingRow {
  id: string;
  nightOf: LocalDate;
  outOfBedAt: Instant;
  inBedMin: number;
  asleepMin: number;
  deepMin: number;
  onsetMin: number;
  missingMin: number;
  missingOnsetMin: number;
  awakenings: number;
  cycleBounds: Json;
  utcOffsets: Json;
  digest: string;
  correction: Json | null;
  /** The figures of all that was recorded. Null unless a trim cuts some of it off. */
  recorded: Json | null;
}

export interface PointsEntryRow {
  ownerId: string;
  nightOf: LocalDate;
  id: string;
  sessionId: string;
  score: number;
  points: number;
  replacedShorter: Flag;
  createdAt: Instant;
}

export interface SleepTables {
  recordings: RecordingRow;
  /** The span is that of the session, as recorded, when it was corrected. */
  corrections: { ownerId: string; spanFrom: Instant; spanTo: Instant; correction: Json };
  sessions: SessionRow;
  pointsEntries: PointsEntryRow;
  nightChanges: { ownerId: string; nightOf: LocalDate; seq: number };
}
