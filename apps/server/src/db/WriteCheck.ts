import { randomBytes, randomUUID } from 'node:crypto';

import type { Engine } from './engine';

/** More than any request writes. */
const LARGE_BYTES = 512 * 1024;

/** Finds out whether writes work by making one. Checks that overlap share it. */
export class WriteCheck {
  #running: Promise<void> | undefined;
  #hasFailed = false;

  constructor(private readonly transact: Engine['transact']) {}

  /** A nearly full disk may still take a small write, so after a failure a large one is tried. */
  noteFailure(): void {
    this.#hasFailed = true;
  }

  run(): Promise<void> {
    return (this.#running ??= this.#write().finally(() => (this.#running = undefined)));
  }

  async #write(): Promise<void> {
    const sizes = this.#hasFailed ? [LARGE_BYTES, 0] : [0];
    this.#hasFailed = true;
    for (const size of sizes) {
      await this.transact(async (trx) => {
        const earlier = trx.selectFrom('writeChecks').select('id').forUpdate().skipLocked();
        await trx.deleteFrom('writeChecks').where('id', 'in', earlier).execute();
        await trx
          .insertInto('writeChecks')
          .values({ id: randomUUID(), padding: randomBytes(size) })
          .execute();
      });
    }
    this.#hasFailed = false;
  }
}
