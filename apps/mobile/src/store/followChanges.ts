import { hasCode } from '@/api/ApiError';
import { getChanges } from '@/api/changes';
import { retryDelay } from '@/api/retryDelay';

import type { Member } from './member';
import { useNetwork } from './network';
import { refresh } from './refresh';
import { setServerTime } from './serverClock';

/** Keeps the member's queries fresh through one long poll. Returns the way to stop. */
export function followChanges({ client, queries }: Member): () => void {
  const following = new AbortController();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function poll(cursor: string | undefined, failures: number): Promise<void> {
    try {
      const answer = await getChanges(client, cursor, following.signal);
      useNetwork.setState({ isFeedBroken: false });
      setServerTime(Date.parse(answer.serverTime));
      for (const topic of answer.topics) void refresh(queries, [topic]);
      void queries.refetchQueries(
        { type: 'active', predicate: (query) => query.state.status === 'error' },
        { cancelRefetch: false },
      );
      void poll(answer.cursor, 0);
    } catch (error) {
      if (following.signal.aborted) return;
      useNetwork.setState({ isFeedBroken: hasCode(error, 'internal') });
      // Without a cursor the server answers at once, which is how the banner learns to leave.
      retryTimer = setTimeout(() => void poll(undefined, failures + 1), retryDelay(failures));
    }
  }

  void poll(undefined, 0);
  return () => {
    following.abort();
    clearTimeout(retryTimer);
    useNetwork.setState({ isFeedBroken: false });
  };
}
