import type { ChangesAnswer } from '@smart-mattress/contract';
import { MAX_WAIT_SECONDS } from '@smart-mattress/domain';

import type { Client } from './client';

/** With a cursor the server holds the answer until something changes. */
export function getChanges(
  client: Client,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<ChangesAnswer> {
  return client('GET', '/changes', {
    query: { cursor },
    wait: cursor ? MAX_WAIT_SECONDS : 0,
    signal,
  });
}
