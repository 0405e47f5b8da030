import type { HistoryRun } from '@smart-mattress/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { historyQuery } from '@/store/serverQueries';

import { useSignedIn } from './useSignedIn';

/** What became of each alarm and warm-up of the last 30 days, newest first. */
export function useHistory(): UseQueryResult<HistoryRun[]> {
  return useQuery(historyQuery(useSignedIn().client));
}
