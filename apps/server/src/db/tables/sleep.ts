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

export interface SessionRow extends RecordingRow {
  id: string;
  nightOf: LocalDate;
  outOfBedAt: Instant;
  inBedMin: number;
  asleepMin: number;
  deepMin: number;
  onsetMin: number;
  missingMin: number;
  awakenings: number;
  cycleBounds: Json;
  utcOffsets: Json;
  digest: string;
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
  sessions: SessionRow;
  pointsEntries: PointsEntryRow;
  nightChanges: { ownerId: string; nightOf: LocalDate; seq: number };
}
