import { notifyManager, type Query } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useSignedIn } from './useSignedIn';

function hasFailed(query: Query): boolean {
  return query.state.errorUpdatedAt > query.state.dataUpdatedAt && query.isActive();
}

/** Whether the last read of anything in use failed. */
export function useHasFailedRead(): boolean {
  const cache = useSignedIn().queries.getQueryCache();
  return useSyncExternalStore(
    (onChange) => cache.subscribe(notifyManager.batchCalls(onChange)),
    () => cache.getAll().some(hasFailed),
  );
}
