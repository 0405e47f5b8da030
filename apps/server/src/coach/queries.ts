import type { Locale } from '@smart-mattress/contract';
import { shiftDate, DAYS_PER_WEEK } from '@smart-mattress/domain';
import type { Instant, LocalDate } from '@smart-mattress/domain';

import type { CommentJobRow, CommentRow, Db, Schema, Trx } from '../db/schema';
import { listNightsUpTo } from '../nights/service';
import { factsOf } from './facts';
import type { Brief } from './writers/writer';

export type NightKey = Pick<CommentJobRow, 'ownerId' | 'nightOf'>;

export function findJob(
  db: Db,
  { ownerId, nightOf }: NightKey,
): Promise<CommentJobRow | undefined> {
  return db
    .selectFrom('commentJobs')
    .selectAll()
    .where((eb) => eb.and({ ownerId, nightOf }))
    .executeTakeFirst();
}

export async function insertJob(trx: Trx, job: CommentJobRow): Promise<void> {
  await trx.insertInto('commentJobs').values(job).execute();
}

/** Makes the owner's failed jobs due. A job that is leased, or not yet ready, is left. */
export async function endPauses(trx: Trx, ownerId: string, now: Instant): Promise<void> {
  await trx
    .updateTable('commentJobs')
    .set({ dueAt: now })
    .where('ownerId', '=', ownerId)
    .where('attempts', '>', 0)
    .where('claim', 'is', null)
    .execute();
}

export async function updateJob(
  trx: Trx,
  { ownerId, nightOf }: NightKey,
  changes: Partial<CommentJobRow>,
): Promise<void> {
  await trx
    .updateTable('commentJobs')
    .set(changes)
    .where((eb) => eb.and({ ownerId, nightOf }))
    .execute();
}

export async function deleteNight(
  trx: Trx,
  table: 'comments' | 'commentJobs',
  { ownerId, nightOf }: NightKey,
): Promise<void> {
  await trx
    .deleteFrom(table)
    .where((eb) => eb.and({ ownerId, nightOf }))
    .execute();
}

/** The session that the night's comment, written or awaited, is about. */
export function findSubject(
  db: Db,
  { ownerId, nightOf }: NightKey,
): Promise<Pick<CommentRow, 'sessionId' | 'sessionDigest'> | undefined> {
  const columns = ['sessionId', 'sessionDigest'] as const;
  return db
    .selectFrom('comments')
    .select(columns)
    .where((eb) => eb.and({ ownerId, nightOf }))
    .unionAll(
      db
        .selectFrom('commentJobs')
        .select(columns)
        .where((eb) => eb.and({ ownerId, nightOf })),
    )
    .executeTakeFirst();
}

export function listDueJobs(db: Db, now: Instant, limit: number): Promise<NightKey[]> {
  return db
    .selectFrom('commentJobs')
    .select(['ownerId', 'nightOf'])
    .where('dueAt', '<=', now)
    .orderBy('dueAt')
    .orderBy('nightOf')
    .limit(limit)
    .execute();
}

/** Newest night first. */
export function listJobs(db: Db, ownerId: string, limit: number): Promise<CommentJobRow[]> {
  return db
    .selectFrom('commentJobs')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .orderBy('nightOf', 'desc')
    .limit(limit)
    .execute();
}

export async function insertComment(trx: Trx, comment: CommentRow): Promise<void> {
  await trx.insertInto('comments').values(comment).execute();
}

/** Newest night first. */
export function listComments(
  db: Db,
  ownerId: string,
  until: LocalDate | undefined,
  limit: number,
): Promise<CommentRow[]> {
  return db
    .selectFrom('comments')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .$if(until !== undefined, (query) => query.where('nightOf', '<=', until!))
    .orderBy('nightOf', 'desc')
    .limit(limit)
    .execute();
}

export async function hasNewerNights(
  db: Db,
  { ownerId, nightOf }: NightKey,
  count: number,
): Promise<boolean> {
  const last = await db
    .selectFrom('pointsEntries')
    .select('nightOf')
    .where('ownerId', '=', ownerId)
    .where('nightOf', '>', nightOf)
    .limit(1)
    .offset(count - 1)
    .executeTakeFirst();
  return last !== undefined;
}

export async function readBrief(db: Db, key: NightKey, locale: Locale): Promise<Brief> {
  const { ownerId, nightOf } = key;
  const morning = shiftDate(nightOf, 1);
  const nights = await listNightsUpTo(db, ownerId, nightOf);
  const ratings = await db
    .selectFrom('checkIns')
    .select(['date', 'rating'])
    .where('ownerId', '=', ownerId)
    .where((eb) => eb.between('date', shiftDate(morning, -DAYS_PER_WEEK), morning))
    .execute();
  const nearby = await db
    .selectFrom('comments')
    .select('topics')
    .where('ownerId', '=', ownerId)
    .where('nightOf', 'in', [shiftDate(nightOf, -1), morning])
    .execute();
  return {
    facts: factsOf(locale, nights.at(-1)!, nights, ratings),
    nearbyTopics: nearby.flatMap(({ topics }) => JSON.parse(topics)),
  };
}

export async function upsertCheckIn(trx: Trx, row: Schema['checkIns']): Promise<void> {
  await trx
    .insertInto('checkIns')
    .values(row)
    .onConflict((conflict) => conflict.columns(['ownerId', 'date']).doUpdateSet(row))
    .execute();
}
