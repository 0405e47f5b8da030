import type { StoreApi } from 'zustand';

import { retryDelay } from '@/api/retryDelay';

import { noteFailing, useNetwork, type RepeatedTask } from './network';

/** Resolves when `isDone` holds, when `signal` aborts, or after `timeoutMs` if that is given. */
export function waitUntil(
  store: Pick<StoreApi<unknown>, 'subscribe'>,
  isDone: () => boolean,
  signal: AbortSignal,
  timeoutMs?: number,
): Promise<void> {
  return new Promise((resolve) => {
    const timer = timeoutMs === undefined ? undefined : setTimeout(finish, timeoutMs);
    const unsubscribe = store.subscribe(() => isDone() && finish());
    signal.addEventListener('abort', finish);
    if (signal.aborted || isDone()) finish();

    function finish(): void {
      clearTimeout(timer);
      unsubscribe();
      signal.removeEventListener('abort', finish);
      resolve();
    }
  });
}

/**
 * Runs `step` over and over until `signal` aborts. This is the app's rule for trying again: after a
 * failure it pauses for `retryDelay`, or until a server that was out of reach answers another call.
 */
export async function keepRepeating(
  task: RepeatedTask,
  signal: AbortSignal,
  step: () => Promise<void>,
): Promise<void> {
  const isAnswering = (): boolean => useNetwork.getState().lastOutcome === 'answered';
  for (let failures = 0; !signal.aborted;) {
    try {
      await step();
      failures = 0;
      noteFailing(task, false);
    } catch {
      if (signal.aborted) return;
      noteFailing(task, true);
      const wasAnswering = isAnswering();
      const isBack = (): boolean => !wasAnswering && isAnswering();
      await waitUntil(useNetwork, isBack, signal, retryDelay(failures++));
    }
  }
}
