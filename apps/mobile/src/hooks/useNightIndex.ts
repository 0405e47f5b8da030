import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { nightIndexQuery, type NightIndex } from '@/store/nightIndex';
import { NIGHT_SYNC_KEY } from '@/store/queryKeys';
import { syncNights } from '@/store/syncNights';

import { useIsMember } from './useAccount';
import { useReachability } from './useReachability';
import { useSignedIn } from './useSignedIn';

/** Mounting it keeps the phone's copy of the nights in step with the server. */
export function useNightSync(): UseQueryResult<null> {
  const signedIn = useSignedIn();
  return useQuery({
    queryKey: NIGHT_SYNC_KEY,
    queryFn: ({ signal }) => syncNights(signedIn, signal),
    enabled: useIsMember(),
  });
}

interface NightIndexResult {
  /** Undefined until the phone knows which nights there are. */
  data: NightIndex | undefined;
  error: Error | null;
  refetch: () => unknown;
}

export function useNightIndex(): NightIndexResult {
  const { nights, openedAt } = useSignedIn();
  const sync = useNightSync();
  const index = useQuery(nightIndexQuery(nights));
  const canAsk = ['online', 'slow'].includes(useReachability());
  // "No nights yet" may no longer be true, so it waits for the answer that is on its way.
  const isInDoubt =
    index.data?.oldestNight === null &&
    canAsk &&
    (sync.isFetching || sync.isError || sync.dataUpdatedAt < openedAt);
  return {
    data: isInDoubt ? undefined : (index.data ?? undefined),
    error: sync.error ?? index.error,
    refetch: sync.refetch,
  };
}
