import { hash } from 'node:crypto';

import type { RecordingUpload } from '@smart-mattress/contract';
import { outOfBedAt, type TimeSpan } from '@smart-mattress/domain';

export const SHELVES = ['unsent', 'sent', 'ownerless', 'refused'] as const;
export type Shelf = (typeof SHELVES)[number];

/** A recording moves from `unsent` to another shelf, and back to be sent again. None is discarded. */
export interface RecordingStore {
  /** Durable when it returns. Gives the recording's key. */
  add(recording: RecordingUpload): string;
  /** Oldest first. */
  list(shelf: Shelf): string[];
  readUnsent(key: string): string;
  move(key: string, from: Shelf, to: Shelf): void;
  /** The server's count of stored uploads, as last heard. */
  loadUploadCount(): number;
  saveUploadCount(count: number): void;
}

/** Holds the span, so that free nights can be found without reading any recording. */
export function keyOfRecording(recording: RecordingUpload): string {
  const inBedAt = Date.parse(recording.inBedAt);
  const digest = hash('sha256', JSON.stringify(recording));
  return [inBedAt, outOfBedAt({ ...recording, inBedAt }), digest.slice(0, 12)].join('_');
}

export function recordedSpans(store: RecordingStore): TimeSpan[] {
  return [...store.list('unsent'), ...store.list('sent'), ...store.list('ownerless')].map((key) => {
    const [from, to] = key.split('_');
    return { from: Number(from), to: Number(to) };
  });
}
