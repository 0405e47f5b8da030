import type { PackedSession, SessionSummary } from '@smart-mattress/contract';
import { addDays, type LocalDate } from '@smart-mattress/domain';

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

/** The session that stands for its night: the scored one, or else the longest. */
export function mainSession<T extends SessionSummary>(night: readonly T[]): T | undefined {
  return (
    night.find((session) => session.score !== null) ??
    [...night].sort((a, b) => b.inBedMin - a.inBedMin)[0]
  );
}

/** From the cache, or else from the server. Null when the session no longer exists. */
export async function loadEpochs(
  { client, nights }: Member,
  session: SessionSummary,
  signal?: AbortSignal,
): Promise<PackedSession | null> {
  const cached = await nights.readEpochs(session);
  if (cached) return cached;
  const fetched = await getPackedSessions(client, session.nightOf, session.nightOf, signal);
  await nights.saveEpochs(fetched);
  return fetched.find(({ id }) => id === session.id) ?? null;
}

async function pullChanges(member: Member, signal: AbortSignal): Promise<void> {
  const { client, nights, queries } = member;
  const changed: LocalDate[] = [];
  let cursor = await nights.readCursor();
  for (let more = true; more;) {
    const page = await getSessionChanges(client, cursor, signal);
    if (page.cursor !== cursor) {
      await nights.applyChanges(page);
      void refresh(queries, CACHED_NIGHTS_KEY);
    }
    changed.push(...page.nights.map((night) => night.nightOf));
    ({ cursor, more } = page);
  }
  const newest = changed.sort().at(-1);
  if (newest === undefined) return;
  const from = changed.find((night) => night > addDays(newest, -NIGHTS_KEPT_READY)) ?? newest;
  await nights.saveEpochs(await getPackedSessions(client, from, newest, signal));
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
      .map((session) => loadEpochs(member, session, signal)),
  );
  return { oldestNight, latest: latest.filter((session) => session !== null) };
}
