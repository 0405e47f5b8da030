import type { ChangesAnswer } from '@smart-mattress/contract';

import type { Client } from './client';

const WAIT_SECONDS = 25;

/** With a cursor the server holds the answer until something changes. */
export function getChanges(
  client: Client,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<ChangesAnswer> {
  return client('GET', '/changes', { query: { cursor }, wait: cursor ? WAIT_SECONDS : 0, signal });
}
