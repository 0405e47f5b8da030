import type { PackedSession, SessionChanges } from '@smart-mattress/contract';
import type { LocalDate } from '@smart-mattress/domain';

import type { Client } from './client';

const NIGHTS_PER_PAGE = 1000;

export function getSessionChanges(
  client: Client,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<SessionChanges> {
  return client('GET', '/sessions/changes', { query: { cursor, limit: NIGHTS_PER_PAGE }, signal });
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
