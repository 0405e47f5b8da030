import type { HistoryRun } from '@smart-mattress/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { HISTORY_KEY } from '@/store/queryKeys';

import { useSignedIn } from './useSignedIn';

/** What became of each alarm and warm-up of the last 30 days, newest first. */
export function useHistory(): UseQueryResult<HistoryRun[]> {
  const { client } = useSignedIn();
  return useQuery({
    queryKey: HISTORY_KEY,
    queryFn: async ({ signal }) => (await client('GET /history', { signal })).runs,
  });
}
