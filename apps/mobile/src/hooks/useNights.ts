import type { SessionSummary } from '@smart-mattress/contract';
import { DAYS_PER_WEEK, MINUTE_MS, shiftDate, USUAL_NIGHTS } from '@smart-mattress/domain';
import type { LocalDate, Night } from '@smart-mattress/domain';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { RatedNight } from '@/storage/nightReader';
import type { CachedSessions } from '@/store/nightIndex';
import { CACHED_EPOCHS_KEY, CACHED_NIGHTS_KEY, LOCAL } from '@/store/queryKeys';
import { fetchEpochs } from '@/store/syncNights';

import { useIsMember } from './useAccount';
import { useSignedIn } from './useSignedIn';

/** These are quick to read again, so browsing years of nights need not fill the memory. */
const UNUSED_LIFETIME_MS = 5 * MINUTE_MS;

export interface NightRange {
  from: LocalDate;
  to: LocalDate;
  /** Oldest first. */
  nights: RatedNight[];
}

/** Summaries from the phone's copy, both dates included. The last range stays until it is read. */
export function useNights(from: LocalDate, to: LocalDate): UseQueryResult<NightRange> {
  const { nights } = useSignedIn();
  return useQuery({
    queryKey: [...CACHED_NIGHTS_KEY, from, to],
    queryFn: () =>
      nights.read(async (reader) => ({ from, to, nights: await reader.range(from, to) })),
    placeholderData: keepPreviousData,
    gcTime: UNUSED_LIFETIME_MS,
  });
}

export interface NightWeek extends NightRange, CachedSessions {
  /** Enough nights before `from` to know the week's usuals, though some are not full nights. */
  earlier: Night<SessionSummary>[];
}

/** All that the reports of seven nights need from the phone's copy, so moving among them is instant. */
export function useNightWeek(from: LocalDate): UseQueryResult<NightWeek> {
  const { nights } = useSignedIn();
  const to = shiftDate(from, DAYS_PER_WEEK - 1);
  return useQuery({
    queryKey: [...CACHED_EPOCHS_KEY, 'week', from],
    queryFn: () =>
      nights.read(async (reader) => {
        const [week, earlier] = await Promise.all([
          reader.range(from, to),
          reader.before(from, 2 * USUAL_NIGHTS),
        ]);
        const sessions = week.flatMap((night) => night.sessions);
        const packed = await reader.withEpochs(sessions);
        return { from, to, nights: week, earlier, sessions, packed };
      }),
    placeholderData: keepPreviousData,
    gcTime: UNUSED_LIFETIME_MS,
  });
}

/** Asks the server for the epochs that the phone lacks. A lapsed member may not, so it stays idle. */
export function useMissingEpochs(cached: CachedSessions | undefined): UseQueryResult<null> {
  const signedIn = useSignedIn();
  const isMember = useIsMember();
  const missing =
    cached?.sessions.filter(({ id }) => !cached.packed.some((one) => one.id === id)) ?? [];
  return useQuery({
    queryKey: [LOCAL, 'missingEpochs', ...missing.map(({ id, digest }) => id + digest)],
    queryFn: ({ signal }) => fetchEpochs(signedIn, missing, signal),
    enabled: isMember && missing.length > 0,
    // The same epochs are missing again when a change to a night is undone.
    gcTime: 0,
  });
}
