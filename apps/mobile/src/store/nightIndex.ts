import type { SessionSummary } from '@smart-mattress/contract';
import { shiftDate, type LocalDate } from '@smart-mattress/domain';
import type { QueryClient } from '@tanstack/react-query';

import type { NightCache } from '@/storage/nightCache';
import type { NightReader, RatedNight, SessionWithEpochs } from '@/storage/nightReader';

import { CACHED_EPOCHS_KEY, CACHED_NIGHTS_KEY } from './queryKeys';
import { refresh } from './refresh';

/** This many days of the newest nights keep their graphs on the phone without being opened. */
const DAYS_KEPT_READY = 14;

/** Some sessions, and again with their epochs those whose epochs are on the phone. */
export interface CachedSessions {
  sessions: SessionSummary[];
  packed: SessionWithEpochs[];
}

/** The two ends of the history. Its sessions are those of the newest days. */
export interface NightIndex extends CachedSessions {
  balance: number;
  oldestNight: LocalDate | null;
  newestNight: LocalDate | null;
  /** The nights of the newest days, oldest first. One may have a rating and no session. */
  recent: RatedNight[];
}

async function readNightIndex(nights: NightReader): Promise<NightIndex | null> {
  const overview = await nights.overview();
  if (!overview) return null;
  const { balance, oldestNight, newestNight } = overview;
  const recent = await nights.range(
    newestNight ? shiftDate(newestNight, 1 - DAYS_KEPT_READY) : undefined,
  );
  const sessions = recent.flatMap((night) => night.sessions);
  const packed = await nights.withEpochs(sessions);
  return { balance, oldestNight, newestNight, recent, sessions, packed };
}

export function nightIndexQuery(nights: NightCache): {
  queryKey: readonly string[];
  queryFn: () => Promise<NightIndex | null>;
} {
  return { queryKey: [...CACHED_EPOCHS_KEY, 'index'], queryFn: () => nights.read(readNightIndex) };
}

/** Has every screen read the phone's copy of the nights again. */
export function refreshCachedNights(queries: QueryClient): Promise<void> {
  // Otherwise a screen that opens later would first show what it read before.
  queries.removeQueries({ queryKey: CACHED_NIGHTS_KEY, type: 'inactive' });
  return refresh(queries, CACHED_NIGHTS_KEY);
}
