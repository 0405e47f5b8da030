import type { Account } from '@smart-mattress/contract';
import { QueryClient } from '@tanstack/react-query';

import { isTransient } from '@/api/ApiError';
import { createClient, type Client } from '@/api/client';
import { retryDelay } from '@/api/retryDelay';
import { createAnswerCache, type AnswerCache } from '@/storage/answerCache';
import type { Credentials } from '@/storage/credentials';
import type { Database } from '@/storage/database';
import { createNightCache, type NightCache } from '@/storage/nightCache';
import { loadOutbox, type Outbox } from '@/storage/outbox';
import { readUnsentNightEdits } from '@/storage/unsentNightEdits';

import { noteOutcome } from './network';
import { nightIndexQuery, refreshCachedNights } from './nightIndex';
import { ACCOUNT_KEY, LOCAL } from './queryKeys';

/** After these a read shows its error, and the change feed has it tried again at each answer. */
const MAX_READ_RETRIES = 2;

/**
 * Everything that acts as one signed-in account. Nothing in it is shared with the next sign-in,
 * and once closed it neither sends nor stores, so a late answer cannot cross accounts.
 */
export interface SignedIn {
  accountId: string;
  /** On the phone's clock. An answer from before this was saved by an earlier run of the app. */
  openedAt: number;
  client: Client;
  queries: QueryClient;
  answers: AnswerCache;
  nights: NightCache;
  outbox: Outbox;
  close(): void;
}

export interface Databases {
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

async function restoreQueries(answers: AnswerCache): Promise<QueryClient> {
  const queries = new QueryClient({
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
  await answers.restoreQueries(queries);
  queries.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    // Losing this write costs only a refetch.
    if (event.query.queryKey[0] !== LOCAL) answers.persistQuery(event.query).catch(() => undefined);
  });
  return queries;
}

export async function openSignedIn(
  baseUrl: string,
  databases: Databases,
  { accountId, token }: Credentials,
  onTokenRefused: () => void,
): Promise<SignedIn> {
  const lifetime = new AbortController();
  const cache = writableUntil(lifetime.signal, databases.cache);
  const answers = createAnswerCache(cache, accountId);
  const [outbox, queries] = await Promise.all([
    loadOutbox(writableUntil(lifetime.signal, databases.outbox), accountId),
    restoreQueries(answers),
  ]);
  const nights = createNightCache(cache, accountId, () => readUnsentNightEdits(outbox));
  await queries.prefetchQuery(nightIndexQuery(nights));
  outbox.queues.subscribe(({ corrections, checkIns }, before) => {
    const isSame = corrections === before.corrections && checkIns === before.checkIns;
    if (!isSame) void refreshCachedNights(queries);
  });
  const client = createClient({
    baseUrl,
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
  function close(): void {
    lifetime.abort();
    queries.clear();
  }
  return { accountId, openedAt: Date.now(), client, queries, answers, nights, outbox, close };
}
