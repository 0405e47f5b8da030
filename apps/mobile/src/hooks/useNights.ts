import type { PackedSession, SessionSummary } from '@smart-mattress/contract';
import { MINUTE_MS, type LocalDate } from '@smart-mattress/domain';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { CACHED_NIGHTS_KEY, LOCAL, NIGHT_INDEX_KEY } from '@/store/queryKeys';
import { loadEpochs, syncNights, type NightIndex } from '@/store/syncNights';

import { useAccount } from './useAccount';
import { useMember } from './useMember';

/** These are quick to read again, so browsing years of nights need not fill the memory. */
const UNUSED_LIFETIME_MS = 5 * MINUTE_MS;

/** Mounting it keeps the phone's copy of the nights in step with the server. */
export function useNightIndex(): UseQueryResult<NightIndex> {
  const member = useMember();
  return useQuery({
    queryKey: NIGHT_INDEX_KEY,
    queryFn: ({ signal }) => syncNights(member, signal),
    enabled: useAccount().data?.membershipActive === true,
  });
}

/** Summaries from the phone's copy, by night and start. Both dates are included. */
export function useNights(from: LocalDate, to: LocalDate): UseQueryResult<SessionSummary[]> {
  const { nights } = useMember();
  return useQuery({
    queryKey: [...CACHED_NIGHTS_KEY, from, to],
    queryFn: () => nights.readRange(from, to),
    gcTime: UNUSED_LIFETIME_MS,
  });
}

export function useEpochs(
  session: SessionSummary | undefined,
): UseQueryResult<Pick<PackedSession, 'stages' | 'movement'> | null> {
  const member = useMember();
  return useQuery({
    queryKey: [LOCAL, 'epochs', session?.id, session?.digest],
    queryFn: session ? ({ signal }) => loadEpochs(member, session, signal) : skipToken,
    gcTime: UNUSED_LIFETIME_MS,
  });
}
