import type { Locale } from '@smart-mattress/contract';
import type { Instant, LocalDate } from '@smart-mattress/domain';

import type { CommentJobRow, CommentRow, Db, Schema, Trx } from '../db/schema';
import type { CommentSubject } from '../db/tables/coach';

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

/** A job that the night already has is left as it is. */
export async function insertJob(
  trx: Trx,
  { ownerId, nightOf, sessionId, sessionDigest }: CommentSubject,
  readyAt: Instant,
): Promise<void> {
  const untried = { readyAt, dueAt: readyAt, attempts: 0, claim: null, isQueued: 0 };
  await trx
    .insertInto('commentJobs')
    .values({ ownerId, nightOf, sessionId, sessionDigest, ...untried })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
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

export function findComment(
  db: Db,
  { ownerId, nightOf }: NightKey,
): Promise<CommentRow | undefined> {
  return db
    .selectFrom('comments')
    .selectAll()
    .where((eb) => eb.and({ ownerId, nightOf }))
    .executeTakeFirst();
}

/** Marks up to `count` comments, from that night's on, and gives them. */
export function markForCheck(
  trx: Trx,
  { ownerId, nightOf }: NightKey,
  count: number,
): Promise<(CommentSubject & Pick<CommentRow, 'source'>)[]> {
  const nights = trx
    .selectFrom('comments')
    .select('nightOf')
    .where('ownerId', '=', ownerId)
    .where('nightOf', '>=', nightOf)
    .orderBy('nightOf')
    .limit(count);
  return trx
    .updateTable('comments')
    .set({ needsCheck: 1 })
    .where('ownerId', '=', ownerId)
    .where('nightOf', 'in', nights)
    .returning(['ownerId', 'nightOf', 'sessionId', 'sessionDigest', 'source'])
    .execute();
}

export type DueJob = NightKey & Pick<CommentJobRow, 'isQueued'>;

export function listDueJobs(
  db: Db,
  now: Instant,
  limit: number,
  withQueued: boolean,
): Promise<DueJob[]> {
  return db
    .selectFrom('commentJobs')
    .select(['ownerId', 'nightOf', 'isQueued'])
    .where('dueAt', '<=', now)
    .$if(!withQueued, (query) => query.where('isQueued', '=', 0))
    .orderBy('dueAt')
    .orderBy('nightOf')
    .limit(limit)
    .execute();
}

/** The jobs of nights that have no comment yet, newest night first. */
export function listFirstJobs(db: Db, ownerId: string, limit: number): Promise<CommentJobRow[]> {
  return db
    .selectFrom('commentJobs')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('comments')
            .select('comments.nightOf')
            .where('comments.ownerId', '=', ownerId)
            .whereRef('comments.nightOf', '=', 'commentJobs.nightOf'),
        ),
      ),
    )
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

export async function readLocale(db: Db, ownerId: string): Promise<Locale> {
  const { locale } = await db
    .selectFrom('accounts')
    .select('locale')
    .where('id', '=', ownerId)
    .executeTakeFirstOrThrow();
  return locale;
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

export async function upsertCheckIn(trx: Trx, row: Schema['checkIns']): Promise<void> {
  await trx
    .insertInto('checkIns')
    .values(row)
    .onConflict((conflict) => conflict.columns(['ownerId', 'date']).doUpdateSet(row))
    .execute();
}
