import type { QueryClient, QueryKey, Updater } from '@tanstack/react-query';

import type { ServerQuery } from './serverQueries';
import type { SignedIn } from './signedIn';

/** Reads again from the start: an answer already on its way may predate the change. */
export async function refresh(queries: QueryClient, queryKey: QueryKey): Promise<void> {
  await queries.cancelQueries({ queryKey });
  await queries.invalidateQueries({ queryKey });
}

/** Reads again though no screen asks, and resolves once the answer is on disk. */
export async function fetchAndStore<T>(
  { queries, answers }: SignedIn,
  query: ServerQuery<T>,
): Promise<T> {
  await queries.cancelQueries({ queryKey: query.queryKey });
  const answer = await queries.fetchQuery({ ...query, staleTime: 0 });
  await answers.persistQueryByKey(query.queryKey, queries);
  return answer;
}

/** Puts the result of a write in the cache, and resolves once that is on disk. */
export async function storeResult<T>(
  { queries, answers }: SignedIn,
  queryKey: QueryKey,
  result: Updater<T | undefined, T>,
): Promise<void> {
  // A read that is under way may be older than the result, or newer, so it is made again.
  await queries.cancelQueries({ queryKey });
  queries.setQueryData<T>(queryKey, result);
  const saving = answers.persistQueryByKey(queryKey, queries);
  void queries.invalidateQueries({ queryKey });
  await saving;
}

/** As `storeResult`, for a write that gives only part of an answer. With none cached, it is read whole. */
export async function storeChange<T>(
  signedIn: SignedIn,
  queryKey: QueryKey,
  change: (answer: T) => T,
): Promise<void> {
  if (signedIn.queries.getQueryData(queryKey) !== undefined)
    return storeResult<T>(signedIn, queryKey, (answer) => change(answer!));
  void refresh(signedIn.queries, queryKey);
}
