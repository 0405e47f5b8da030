import { setImmediate } from 'node:timers/promises';

/**
 * Runs each caller's requests one at a time. So a burst from one caller fills neither the event
 * loop nor the database's connections, and only that caller waits for it.
 */
export class CallerQueues {
  readonly #last = new Map<string, Promise<unknown>>();

  async run<T>(callerId: string, work: () => Promise<T>): Promise<T> {
    const before = this.#last.get(callerId);
    const result = before
      ? before
          .catch(() => {})
          .then(() => setImmediate())
          .then(work)
      : work();
    this.#last.set(callerId, result);
    try {
      return await result;
    } finally {
      if (this.#last.get(callerId) === result) this.#last.delete(callerId);
    }
  }
}
