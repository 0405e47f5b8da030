import { isDeepStrictEqual } from 'node:util';

import { MINUTE_MS, toIso } from '@smart-mattress/domain';

import type { RecordingStore } from '../storage/recordings';
import { DRIFT_MS } from './Clock';
import type { Memory, MemoryStore } from './memory';

/** The last saved time tells the next boot when the power went, and whether its clock is behind. */
const SAVE_TIME_EVERY_MS = MINUTE_MS;
/** With more than this waiting for the time to be known, the oldest is stored as it is. */
const MAX_UNDATED_RECORDINGS = 50;

function isWorthSaving(memory: Memory, saved: Memory | null): boolean {
  if (!saved) return true;
  const { checkedUntil, clockOffset } = saved;
  return (
    Math.abs(memory.checkedUntil - checkedUntil) >= SAVE_TIME_EVERY_MS ||
    Math.abs(memory.clockOffset - clockOffset) > DRIFT_MS ||
    !isDeepStrictEqual({ ...memory, checkedUntil, clockOffset }, saved)
  );
}

/** Writes the memory and the finished recordings. A failed write is tried again at the next step. */
export class Saver {
  /** Why the last write failed, or null. */
  trouble: Error | null = null;
  private readonly store: MemoryStore;
  private readonly recordings: RecordingStore | undefined;
  private saved: Memory | null = null;

  constructor(store: MemoryStore, recordings: RecordingStore | undefined) {
    this.store = store;
    this.recordings = recordings;
  }

  /** Gives the memory without the recordings that are now in their store. */
  save(before: Memory, isTimeKnown: boolean): Memory {
    this.trouble = null;
    const waiting = before.unstoredRecordings;
    const readyCount = waiting.length - (isTimeKnown ? 0 : MAX_UNDATED_RECORDINGS);
    const unstoredRecordings = waiting.filter(
      (recording, index) =>
        index >= readyCount ||
        !this.tryWrite(() =>
          this.recordings?.add({ ...recording, inBedAt: toIso(recording.inBedAt) }),
        ),
    );
    const memory = { ...before, unstoredRecordings };
    if (isWorthSaving(memory, this.saved) && this.tryWrite(() => this.store.save(memory))) {
      this.saved = memory;
    }
    return memory;
  }

  private tryWrite(write: () => void): boolean {
    try {
      write();
      return true;
    } catch (error) {
      this.trouble = error as Error;
      return false;
    }
  }
}
