import { MAX_SPAN_DAYS } from '@smart-mattress/contract';
import type { PageQuery, Session, SessionChanges, sessionsQuery } from '@smart-mattress/contract';
import { applyCorrection, daysBetween, EPOCH_MS, morningAfter } from '@smart-mattress/domain';
import { nightBefore, stageOf, toIso, type LocalDate } from '@smart-mattress/domain';
import type { z } from 'zod';

import { readAccountWithGoal } from '../accounts/queries';
import { invalidField } from '../ApiError';
import type { Context } from '../context';
import type { Db } from '../db/schema';
import { hasNightChange, listNightChanges, listRatings, listSessions } from '../nights/queries';
import type { ScoredSessionRow } from '../nights/queries';
import { listSummaries, toSummary } from '../nights/service';

type SessionsQuery = z.output<typeof sessionsQuery>;

export function toSession(row: ScoredSessionRow, form: SessionsQuery['epochs']): Session {
  const summary = toSummary(row);
  if (!row.stages || !row.movement) return summary;
  const recorded = { stages: row.stages, movement: Array.from(row.movement) };
  if (form === 'recorded') return { ...summary, ...recorded };
  const { inBedAt, stages, movement } = applyCorrection(
    { ...recorded, inBedAt: Date.parse((summary.recorded ?? summary).inBedAt) },
    summary.correction,
  );
  if (form === 'packed') return { ...summary, stages, movement: [...movement] };
  const epochs: Session['epochs'] = [];
  movement.forEach((value, index) => {
    const stage = stageOf(stages[index]);
    if (stage) epochs.push({ t: toIso(inBedAt + index * EPOCH_MS), stage, movement: value });
  });
  return { ...summary, epochs };
}

function* toSessions(rows: ScoredSessionRow[], form: SessionsQuery['epochs']): Iterable<Session> {
  for (const row of rows) yield toSession(row, form);
}

export async function getSessions(
  { db }: Context,
  ownerId: string,
  { from, to, epochs }: SessionsQuery,
): Promise<Iterable<Session>> {
  if (to < from) throw invalidField('to', 'must not be before `from`');
  if (daysBetween(from, to) > MAX_SPAN_DAYS[epochs]) {
    throw invalidField(
      'to',
      `must be at most ${MAX_SPAN_DAYS[epochs]} days after \`from\` with epochs=${epochs}`,
    );
  }
  const rows = await listSessions(db, ownerId, { from, to }, epochs !== 'none');
  return toSessions(rows, epochs);
}

type ChangedNight = SessionChanges['nights'][number];

async function readNights(db: Db, ownerId: string, dates: LocalDate[]): Promise<ChangedNight[]> {
  if (dates.length === 0) return [];
  const nights = new Map<LocalDate, ChangedNight>(
    dates.map((nightOf) => [nightOf, { nightOf, sessions: [], rating: null }]),
  );
  for (const session of await listSummaries(db, ownerId, dates)) {
    nights.get(session.nightOf)!.sessions.push(session);
  }
  for (const { date, rating } of await listRatings(db, ownerId, dates.map(morningAfter))) {
    nights.get(nightBefore(date))!.rating = rating;
  }
  return [...nights.values()];
}

/** The last change seen: its number and its night. */
const CURSOR = /^\d{0,15}(_[\d-]*)?$/;

/** `db` must be one snapshot, so that the balance agrees with the nights. */
export async function getSessionChanges(
  db: Db,
  ownerId: string,
  { cursor = '', limit }: PageQuery,
): Promise<SessionChanges> {
  if (!CURSOR.test(cursor)) throw invalidField('cursor', 'must come from an earlier answer');
  const [seq, seenNight = ''] = cursor.split('_');
  // A restore from backup may have taken away the change that the caller saw last.
  const after = (await hasNightChange(db, ownerId, seenNight, Number(seq))) ? Number(seq) : 0;
  const found = await listNightChanges(db, ownerId, after, limit + 1);
  const changes = found.slice(0, limit);
  const last = changes.at(-1) ?? { seq: after, nightOf: seenNight };
  const dates = changes.map(({ nightOf }) => nightOf);
  return {
    nights: await readNights(db, ownerId, dates),
    cursor: `${last.seq}_${last.nightOf}`,
    more: found.length > limit,
    fromStart: after === 0,
    balance: (await readAccountWithGoal(db, ownerId)).balance,
  };
}
