import type { PackedSession, SessionSummary } from '@smart-mattress/contract';
import { shiftDate, mainSession, type LocalDate } from '@smart-mattress/domain';

import { getPackedSessions, getSessionChanges } from '@/api/sessions';

import type { Member } from './member';
import { CACHED_NIGHTS_KEY } from './queryKeys';
import { refresh } from './refresh';

/** This many of the newest nights keep their graphs on the phone without being opened. */
const NIGHTS_KEPT_READY = 14;

export interface NightIndex {
  oldestNight: LocalDate | null;
  /**
   * The main session of the two newest nights, newest first: a nap today must not hide last night.
   * With their epochs, so that Home draws from this one cached answer.
   */
  latest: PackedSession[];
}

/** Reads the epochs of these sessions' nights in one call, and keeps them. */
export async function fetchEpochs(
  { client, nights }: Member,
  sessions: readonly Pick<SessionSummary, 'nightOf'>[],
  signal: AbortSignal,
): Promise<PackedSession[]> {
  const dates = sessions.map(({ nightOf }) => nightOf).sort();
  if (dates.length === 0) return [];
  const fetched = await getPackedSessions(client, dates[0]!, dates.at(-1)!, signal);
  await nights.saveEpochs(fetched);
  return fetched;
}

/** From the cache, or else from the server. Empty when the session no longer exists. */
async function withEpochs(
  member: Member,
  session: SessionSummary,
  signal: AbortSignal,
): Promise<PackedSession[]> {
  const cached = await member.nights.readEpochs([session]);
  if (cached.length > 0) return cached;
  return (await fetchEpochs(member, [session], signal)).filter(({ id }) => id === session.id);
}

function mostRecent(dates: LocalDate[]): { nightOf: LocalDate }[] {
  const newest = dates.sort().at(-1);
  if (newest === undefined) return [];
  const tooOld = shiftDate(newest, -NIGHTS_KEPT_READY);
  return dates.flatMap((nightOf) => (nightOf > tooOld ? { nightOf } : []));
}

async function pullChanges(member: Member, signal: AbortSignal): Promise<void> {
  const { client, nights, queries } = member;
  const changed: LocalDate[] = [];
  const before = await nights.readCursor();
  let cursor = before;
  try {
    for (let more = true; more;) {
      const page = await getSessionChanges(client, cursor, signal);
      changed.push(...page.nights.map((night) => night.nightOf));
      // Epochs first, so that a new night reaches every screen at once and with its graphs.
      if (!page.more) await fetchEpochs(member, mostRecent(changed), signal);
      if (page.cursor !== cursor) await nights.applyChanges(page);
      ({ cursor, more } = page);
    }
  } finally {
    if (cursor !== before) void refresh(queries, CACHED_NIGHTS_KEY);
  }
}

/** Brings the phone's copy of the nights up to date, late uploads of old nights included. */
export async function syncNights(member: Member, signal: AbortSignal): Promise<NightIndex> {
  await pullChanges(member, signal);
  const [oldestNight, newest] = await Promise.all([
    member.nights.readOldestNight(),
    member.nights.readNewest(2),
  ]);
  const latest = await Promise.all(
    newest
      .flatMap((night) => mainSession(night) ?? [])
      .map((session) => withEpochs(member, session, signal)),
  );
  return { oldestNight, latest: latest.flat() };
}
