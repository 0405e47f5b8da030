import type { PackedSession, SessionChanges } from '@smart-mattress/contract';
import { MAX_PAGE_SIZE, type LocalDate } from '@smart-mattress/domain';

import type { Client } from './client';

export function getSessionChanges(
  client: Client,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<SessionChanges> {
  return client('GET', '/sessions/changes', { query: { cursor, limit: MAX_PAGE_SIZE }, signal });
}

export async function getPackedSessions(
  client: Client,
  from: LocalDate,
  to: LocalDate,
  signal?: AbortSignal,
): Promise<PackedSession[]> {
  const answer = await client<{ sessions: PackedSession[] }>('GET', '/sessions', {
    query: { from, to, epochs: 'packed' },
    signal,
  });
  return answer.sessions;
}
