import type { PageQuery, PointsEntry, PointsPage, SessionSummary } from '@smart-mattress/contract';
import { replacesShorter, toIso } from '@smart-mattress/domain';
import type { Instant, Night } from '@smart-mattress/domain';

import type { Context } from '../context';
import type { PointsEntryRow, Trx } from '../db/schema';
import { digestOf } from '../hashing';
import { requireDateCursor } from '../http/requireDateCursor';
import { insertEntry, readLedger, deleteEntry } from './queries';

/** Makes the night's entry that of its scored session. Returns how far the balance must move. */
export async function replaceEntry(
  trx: Trx,
  ownerId: string,
  { nightOf, sessions, scored }: Night<SessionSummary>,
  now: Instant,
): Promise<number> {
  const before = await deleteEntry(trx, ownerId, nightOf);
  if (scored) {
    await insertEntry(trx, {
      ownerId,
      nightOf,
      id: digestOf('points', scored.id),
      sessionId: scored.id,
      score: scored.score,
      points: scored.points,
      replacedShorter: Number(replacesShorter(sessions)),
      createdAt: before?.sessionId === scored.id ? before.createdAt : now,
    });
  }
  return (scored?.points ?? 0) - (before?.points ?? 0);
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
