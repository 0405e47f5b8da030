import type { PackedSession, SessionSummary } from '@smart-mattress/contract';
import { mainSession, shiftDate, type LocalDate } from '@smart-mattress/domain';

import type { NightCache } from '@/storage/nightCache';
import type { NightReader } from '@/storage/nightReader';

import { CACHED_EPOCHS_KEY } from './queryKeys';

/** This many days of the newest nights keep their graphs on the phone without being opened. */
const DAYS_KEPT_READY = 14;

/** Some sessions, and again with their epochs those whose epochs are on the phone. */
export interface CachedSessions {
  sessions: SessionSummary[];
  packed: PackedSession[];
}

/** The two ends of the history. Its sessions are those of the newest days. */
export interface NightIndex extends CachedSessions {
  balance: number;
  oldestNight: LocalDate | null;
  /** The main session of the two newest nights, newest first: a nap today must not hide last night. */
  latest: SessionSummary[];
}

async function readNightIndex(nights: NightReader): Promise<NightIndex | null> {
  const overview = await nights.overview();
  if (!overview) return null;
  const { balance, oldestNight, newestNight } = overview;
  const sessions = newestNight
    ? await nights.range(shiftDate(newestNight, 1 - DAYS_KEPT_READY), newestNight)
    : [];
  const [packed, newest] = await Promise.all([nights.withEpochs(sessions), nights.newest(2)]);
  const latest = newest.flatMap((night) => mainSession(night) ?? []);
  return { balance, oldestNight, latest, sessions, packed };
}

export function nightIndexQuery(nights: NightCache): {
  queryKey: readonly string[];
  queryFn: () => Promise<NightIndex | null>;
} {
  return { queryKey: [...CACHED_EPOCHS_KEY, 'index'], queryFn: () => nights.read(readNightIndex) };
}
