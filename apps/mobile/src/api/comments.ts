import type { CommentsPage, CommentsQuery } from '@smart-mattress/contract';

import type { Client } from './client';

export function getComments(
  client: Client,
  query: CommentsQuery,
  signal?: AbortSignal,
): Promise<CommentsPage> {
  return client('GET', '/comments', { query, signal });
}
