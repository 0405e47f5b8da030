import type { PageQuery, PointsEntry, PointsPage } from '@smart-mattress/contract';
import { pointsFor, replacesShorter, scoreOf, toIso } from '@smart-mattress/domain';
import type { Instant, LocalDate, ScoreInputs } from '@smart-mattress/domain';

import type { Context } from '../context';
import type { PointsEntryRow, Trx } from '../db/schema';
import { digestOf } from '../hashing';
import { requireDateCursor } from '../http/requireDateCursor';
import { insertEntry, readLedger, deleteEntry } from './queries';

interface Night {
  ownerId: string;
  nightOf: LocalDate;
  sessions: ScoreInputs[];
  scored: (ScoreInputs & { id: string }) | null;
}

/** Makes the night's entry that of its scored session. The caller moves the balance. */
export async function replaceEntry(
  trx: Trx,
  { ownerId, nightOf, sessions, scored }: Night,
  now: Instant,
): Promise<{ before?: PointsEntryRow; after?: PointsEntryRow }> {
  const before = await deleteEntry(trx, ownerId, nightOf);
  if (!scored) return { before };
  const score = scoreOf(scored);
  const after = {
    ownerId,
    nightOf,
    id: digestOf('points', scored.id),
    sessionId: scored.id,
    score,
    points: pointsFor(score),
    replacedShorter: Number(replacesShorter(sessions)),
    createdAt: before?.sessionId === scored.id ? before.createdAt : now,
  };
  await insertEntry(trx, after);
  return { before, after };
}

function toEntry(row: PointsEntryRow): PointsEntry {
  const { id, ownerId, sessionId, nightOf, score, points } = row;
  return {
    id,
    ownerId,
    sessionId,
    nightOf,
    score,
    points,
    replacedShorter: Boolean(row.replacedShorter),
    createdAt: toIso(row.createdAt),
  };
}

export async function getPoints(
  { db }: Context,
  ownerId: string,
  { cursor, limit }: PageQuery,
): Promise<PointsPage> {
  requireDateCursor(cursor);
  const { balance, rows } = await readLedger(db, ownerId, cursor || undefined, limit + 1);
  const entries = rows.slice(0, limit).map(toEntry);
  return { balance, entries, next: rows.length > limit ? entries.at(-1)!.nightOf : null };
}
