import type { PackedSession, SessionSummary } from '@smart-mattress/contract';
import {
  shiftDate,
  DAYS_PER_WEEK,
  MINUTE_MS,
  USUAL_NIGHTS,
  type LocalDate,
} from '@smart-mattress/domain';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { CACHED_NIGHTS_KEY, LOCAL, NIGHT_INDEX_KEY } from '@/store/queryKeys';
import { fetchEpochs, syncNights, type NightIndex } from '@/store/syncNights';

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

export interface NightRange {
  from: LocalDate;
  to: LocalDate;
  /** By night and start. */
  sessions: SessionSummary[];
}

/** Summaries from the phone's copy, both dates included. The last range stays until it is read. */
export function useNights(from: LocalDate, to: LocalDate): UseQueryResult<NightRange> {
  const { nights } = useMember();
  return useQuery({
    queryKey: [...CACHED_NIGHTS_KEY, from, to],
    queryFn: async () => ({ from, to, sessions: await nights.readRange(from, to) }),
    placeholderData: keepPreviousData,
    gcTime: UNUSED_LIFETIME_MS,
  });
}

export interface NightWeek extends NightRange {
  /** Enough nights before `from` to know the usual on each night of the week. */
  earlier: SessionSummary[];
  /** Those of `sessions` whose epochs are on the phone. */
  packed: PackedSession[];
}

/** All that the reports of seven nights need from the phone's copy, so moving among them is instant. */
export function useNightWeek(from: LocalDate): UseQueryResult<NightWeek> {
  const { nights } = useMember();
  return useQuery({
    queryKey: [...CACHED_NIGHTS_KEY, 'week', from],
    async queryFn() {
      const to = shiftDate(from, DAYS_PER_WEEK - 1);
      const [sessions, earlier] = await Promise.all([
        nights.readRange(from, to),
        nights.readScoredBefore(from, USUAL_NIGHTS),
      ]);
      return { from, to, sessions, earlier, packed: await nights.readEpochs(sessions) };
    },
    placeholderData: keepPreviousData,
    gcTime: UNUSED_LIFETIME_MS,
  });
}

/** Asks the server for the epochs that a week lacks. A lapsed member may not, so it stays idle. */
export function useMissingEpochs(week: NightWeek | undefined): UseQueryResult<PackedSession[]> {
  const member = useMember();
  const isActive = useAccount().data?.membershipActive === true;
  const missing =
    week?.sessions.filter(({ id }) => !week.packed.some((one) => one.id === id)) ?? [];
  return useQuery({
    queryKey: [LOCAL, 'epochs', ...missing.map(({ id, digest }) => id + digest)],
    queryFn: ({ signal }) => fetchEpochs(member, missing, signal),
    enabled: isActive && missing.length > 0,
    gcTime: UNUSED_LIFETIME_MS,
  });
}
