import { isOnline, SECOND_MS, type Instant } from '@smart-mattress/domain';

import type { MattressRow } from '../db/schema';
import type { Store } from '../db/store';
import { markSeen, type Heartbeat } from './queries';

export const STORE_HEARTBEATS_EVERY_MS = 5 * SECOND_MS;
/** Keeps each transaction short, since it locks its mattresses. */
const HEARTBEATS_PER_TRANSACTION = 250;

/** Calls that say only that a mattress is still there. They wait in memory, to be stored together. */
export class Heartbeats {
  /** By the mattress's id, and also by its owner's. */
  readonly #waiting = new Map<string, Heartbeat>();

  constructor(private readonly write: Store['write']) {}

  /** False when the call must be stored at once instead. */
  add(stored: MattressRow, seq: number, seenAt: Instant): boolean {
    // Other processes must get to read it before they would take the mattress for offline.
    if (!isOnline(stored.lastSeenAt, seenAt + 2 * STORE_HEARTBEATS_EVERY_MS)) return false;
    const { id, ownerId } = stored;
    if (seenAt < stored.lastSeenAt! || seq < (this.#waiting.get(id)?.seq ?? stored.seq))
      return false;
    const heartbeat = { id, ownerId, seenAt, seq, storedSeq: stored.seq };
    this.#waiting.set(id, heartbeat).set(ownerId ?? id, heartbeat);
    return true;
  }

  /** Stores the heartbeat of one mattress or owner, for a request that is about to read it. */
  async storeFor(id: string): Promise<void> {
    const heartbeat = this.#waiting.get(id);
    if (heartbeat) await this.#store([heartbeat]);
  }

  async storeAll(): Promise<void> {
    const all = [...new Set(this.#waiting.values())];
    while (all.length > 0) await this.#store(all.splice(0, HEARTBEATS_PER_TRANSACTION));
  }

  /** A heartbeat that cannot be stored keeps waiting, so a failure here fails no request. */
  async #store(heartbeats: Heartbeat[]): Promise<void> {
    const storedIds = new Set(await this.write((trx) => markSeen(trx, heartbeats)).catch(() => []));
    for (const heartbeat of heartbeats.filter(({ id }) => storedIds.has(id))) {
      for (const key of [heartbeat.id, heartbeat.ownerId ?? heartbeat.id])
        if (this.#waiting.get(key) === heartbeat) this.#waiting.delete(key);
    }
  }
}
