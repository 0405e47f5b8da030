import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** Reads again from the start: an answer already on its way may predate the change. */
export async function refresh(queries: QueryClient, queryKey: QueryKey): Promise<void> {
  await queries.cancelQueries({ queryKey });
  await queries.invalidateQueries({ queryKey });
}

/** Stores the answer to a write, so that no older read can land on top of it. */
export async function adopt<T>(queries: QueryClient, queryKey: QueryKey, value: T): Promise<void> {
  const wasReading = queries.isFetching({ queryKey, exact: true }) > 0;
  await queries.cancelQueries({ queryKey, exact: true });
  queries.setQueryData(queryKey, value);
  // The cancelled read may have been fetching a change that is newer than this answer.
  if (wasReading) void queries.invalidateQueries({ queryKey, exact: true });
}
