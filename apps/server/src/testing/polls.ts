import { vi } from 'vitest';

import { Wakeups } from '../db/wakeups';

/**
 * Starts a long poll, and returns once a server in this process has looked, found no news and
 * begun to wait. So whatever answers it afterwards was a wake-up.
 */
export async function parked<T>(startPoll: () => Promise<T>) {
  const { waitForNews } = Wakeups.prototype;
  let poll!: Promise<T>;
  let looks = 0;
  await new Promise<void>((resolve, reject) => {
    const spy = vi.spyOn(Wakeups.prototype, 'waitForNews');
    spy.mockImplementation(function (this: Wakeups, key, waitLimit, look) {
      // The background workers wait too, on keys that are not ids.
      if (!/^[\da-f-]{36}$/.test(key)) return waitForNews.call(this, key, waitLimit, look);
      spy.mockRestore();
      // Longer than a test may take, so that a missed wake-up fails it.
      return waitForNews.call(this, key, { ...waitLimit, ms: 600_000 }, async (isLast) => {
        const seen = await look(isLast);
        if (++looks === 1 && !seen.isNews) resolve();
        return seen;
      });
    });
    poll = startPoll();
    poll.then(() => reject(new Error('The poll was answered without waiting')), reject);
  });
  return { answer: poll, looks: () => looks };
}
