import type { Account } from '@smart-mattress/contract';
import { QueryClient } from '@tanstack/react-query';

import { isTransient } from '@/api/ApiError';
import { createClient, type Client } from '@/api/client';
import { retryDelay } from '@/api/retryDelay';
import { createCommentCache, type CommentCache } from '@/storage/commentCache';
import type { Credentials } from '@/storage/credentials';
import type { Database } from '@/storage/database';
import { createDocumentCache, type DocumentCache } from '@/storage/documentCache';
import { createNightCache, type NightCache } from '@/storage/nightCache';
import { loadOutbox, type Outbox } from '@/storage/outbox';

import { noteOutcome } from './network';
import { ACCOUNT_KEY, LOCAL } from './queryKeys';

const MAX_READ_RETRIES = 2;

/**
 * Everything that acts as one signed-in account. Nothing in it is shared with the next sign-in,
 * and once closed it neither sends nor stores, so a late answer cannot cross accounts.
 */
export interface Member {
  accountId: string;
  client: Client;
  queries: QueryClient;
  documents: DocumentCache;
  nights: NightCache;
  comments: CommentCache;
  outbox: Outbox;
  close(): void;
}

export interface Phone {
  baseUrl: string;
  cache: Database;
  outbox: Database;
}

function writableUntil(lifetime: AbortSignal, database: Database): Database {
  return {
    ...database,
    write: (work) =>
      lifetime.aborted ? Promise.reject(new Error('Signed out')) : database.write(work),
  };
}

function createQueries(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The change feed says when to read again, and only a call can tell that we are offline.
        staleTime: Infinity,
        gcTime: Infinity,
        networkMode: 'always',
        retry: (failures, error) => failures < MAX_READ_RETRIES && isTransient(error),
        retryDelay,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

async function mirrorToDisk(queries: QueryClient, documents: DocumentCache): Promise<void> {
  for (const { key, value, savedAt } of await documents.readAll()) {
    queries.setQueryData(key, value, { updatedAt: savedAt });
  }
  queries.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const { queryKey, state } = event.query;
    if (queryKey[0] === LOCAL) return;
    // Losing this write costs only a refetch.
    documents
      .save({ key: queryKey, value: state.data, savedAt: state.dataUpdatedAt })
      .catch(() => undefined);
  });
}

export async function openMember(
  phone: Phone,
  { accountId, token }: Credentials,
  onTokenRefused: () => void,
): Promise<Member> {
  const lifetime = new AbortController();
  const cache = writableUntil(lifetime.signal, phone.cache);
  const documents = createDocumentCache(cache, accountId);
  const queries = createQueries();
  const [outbox] = await Promise.all([
    loadOutbox(writableUntil(lifetime.signal, phone.outbox), accountId),
    mirrorToDisk(queries, documents),
  ]);
  const client = createClient({
    baseUrl: phone.baseUrl,
    token,
    lifetime: lifetime.signal,
    onOutcome: noteOutcome,
    onError({ code }) {
      if (code === 'unauthenticated') onTokenRefused();
      if (code === 'membership_required') {
        queries.setQueryData<Account>(
          ACCOUNT_KEY,
          (account) => account && { ...account, membershipActive: false },
        );
      }
    },
  });
  return {
    accountId,
    client,
    queries,
    documents,
    nights: createNightCache(cache, accountId),
    comments: createCommentCache(cache, accountId),
    outbox,
    close() {
      lifetime.abort();
      queries.clear();
    },
  };
}
