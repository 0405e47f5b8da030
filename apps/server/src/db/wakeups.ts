import { setImmediate } from 'node:timers/promises';

/** How long a caller will wait, and how to hear that it has hung up. */
export interface WaitLimit {
  ms: number;
  onHangUp(listener: () => void): void;
}

export interface PollResult<T> {
  answer: T;
  isNews: boolean;
  /** When time alone will change the answer. No write, and so no wake-up, marks that. */
  staleInMs?: number;
}

interface Waiter {
  wake(): void;
  endWait(): void;
}

/** Far more phones than a member has. Beyond it the oldest poll is answered early. */
const MAX_WAITERS_PER_KEY = 16;
/** Without a minimum, a clock that stands still would make the poll loop without pause. */
const MIN_RECHECK_MS = 20;
const WAKES_PER_TURN = 20;

/** The long polls of this process, by the id of the account or mattress that they wait on. */
export class Wakeups {
  readonly #waiters = new Map<string, Set<Waiter>>();
  #isClosing = false;

  get isClosing(): boolean {
    return this.#isClosing;
  }

  wake(key: string): void {
    this.#waiters.get(key)?.forEach((waiter) => waiter.wake());
  }

  /** A few at a time, since each then reads the database. */
  async wakeAll(): Promise<void> {
    for (const [index, key] of [...this.#waiters.keys()].entries()) {
      if (index > 0 && index % WAKES_PER_TURN === 0) await setImmediate();
      this.wake(key);
    }
  }

  /** Answers every open poll, and holds no later one. */
  close(): void {
    this.#isClosing = true;
    void this.wakeAll();
  }

  /** Looks again at each wake-up of `key`, until there is news or the wait is over. */
  async waitForNews<T>(
    key: string,
    waitLimit: WaitLimit,
    look: (isLast: boolean) => Promise<PollResult<T>>,
  ): Promise<T> {
    if (waitLimit.ms === 0) return (await look(true)).answer;
    let isOver = false;
    let wake = (): void => {};
    const waiter: Waiter = {
      wake: () => wake(),
      endWait: () => {
        isOver = true;
        wake();
      },
    };
    const deadline = setTimeout(waiter.endWait, waitLimit.ms);
    waitLimit.onHangUp(waiter.endWait);
    const leave = this.#join(key, waiter);
    try {
      for (;;) {
        // Armed before looking, so that a write during the look is not missed.
        const woken = new Promise<void>((resolve) => (wake = resolve));
        const isLast = isOver || this.#isClosing;
        const { answer, isNews, staleInMs } = await look(isLast);
        if (isNews || isLast) return answer;
        const recheck =
          staleInMs === undefined
            ? undefined
            : setTimeout(wake, Math.max(staleInMs, MIN_RECHECK_MS));
        await woken;
        clearTimeout(recheck);
      }
    } finally {
      clearTimeout(deadline);
      leave();
    }
  }

  #join(key: string, waiter: Waiter): () => void {
    const waiters = this.#waiters.get(key) ?? new Set();
    this.#waiters.set(key, waiters.add(waiter));
    [...waiters].slice(0, -MAX_WAITERS_PER_KEY).forEach((oldest) => oldest.endWait());
    return () => {
      waiters.delete(waiter);
      if (waiters.size === 0) this.#waiters.delete(key);
    };
  }
}
