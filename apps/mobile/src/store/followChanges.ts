import { MAX_WAIT_SECONDS } from '@smart-mattress/domain';

import { keepRepeating } from './keepRepeating';
import { refresh } from './refresh';
import { setServerTime } from './serverClock';
import type { SignedIn } from './signedIn';

/** Keeps the queries fresh through one long poll, until `signal` aborts. */
export function followChanges({ client, queries }: SignedIn, signal: AbortSignal): Promise<void> {
  let cursor: string | undefined;
  return keepRepeating('changes', signal, async () => {
    const query = cursor ? { cursor, wait: MAX_WAIT_SECONDS } : {};
    // If this call fails, the next has no cursor and is answered at once, so the banner can leave.
    cursor = undefined;
    const answer = await client('GET /changes', { query, signal });
    cursor = answer.cursor;
    setServerTime(Date.parse(answer.serverTime));
    for (const topic of answer.topics) void refresh(queries, [topic]);
    void queries.refetchQueries(
      { type: 'active', predicate: (each) => each.state.status === 'error' },
      { cancelRefetch: false },
    );
  });
}
