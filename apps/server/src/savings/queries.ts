import type { AwayRange, GoalChange, LocalDate, NightPoints, Wish } from '@smart-mattress/domain';

import type { Db, PointsEntryRow, Trx } from '../db/schema';

export function deleteEntry(
  trx: Trx,
  ownerId: string,
  nightOf: LocalDate,
): Promise<PointsEntryRow | undefined> {
  return trx
    .deleteFrom('pointsEntries')
    .where('ownerId', '=', ownerId)
    .where('nightOf', '=', nightOf)
    .returningAll()
    .executeTakeFirst();
}

export async function insertEntry(trx: Trx, row: PointsEntryRow): Promise<void> {
  await trx.insertInto('pointsEntries').values(row).execute();
}

/** Newest night first. One statement, so that the balance and the entries agree. */
export async function readLedger(
  db: Db,
  ownerId: string,
  before: LocalDate | undefined,
  limit: number,
): Promise<{ balance: number; rows: PointsEntryRow[] }> {
  const page = db
    .selectFrom('pointsEntries')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .$if(before !== undefined, (query) => query.where('nightOf', '<', before!))
    .orderBy('nightOf', 'desc')
    .limit(limit);
  const rows = await db
    .selectFrom('accounts')
    .leftJoin(page.as('page'), (join) => join.onTrue())
    .select('balance')
    .selectAll('page')
    .where('accounts.id', '=', ownerId)
    .orderBy('page.nightOf', 'desc')
    .execute();
  return {
    balance: rows[0]!.balance,
    rows: rows.filter(({ id }) => id !== null) as PointsEntryRow[],
  };
}

/** Newest night first. */
export function listPointsSince(db: Db, ownerId: string, from: LocalDate): Promise<NightPoints[]> {
  return db
    .selectFrom('pointsEntries')
    .select(['nightOf', 'points'])
    .where('ownerId', '=', ownerId)
    .where('nightOf', '>=', from)
    .orderBy('nightOf', 'desc')
    .execute();
}

export function listGoals(db: Db, ownerId: string): Promise<GoalChange[]> {
  return db
    .selectFrom('monthlyGoals')
    .select(['month', 'points'])
    .where('ownerId', '=', ownerId)
    .orderBy('month')
    .execute();
}

export function listAwayRanges(
  db: Db,
  table: 'awayRanges' | 'markedAwayRanges',
  ownerId: string,
): Promise<AwayRange[]> {
  return db
    .selectFrom(table)
    .select(['fromDate as from', 'toDate as to'])
    .where('ownerId', '=', ownerId)
    .orderBy('fromDate')
    .execute();
}

/** Deletes the marked ranges that overlap or touch this one, and returns them. */
export function deleteMarkedRangesNear(
  trx: Trx,
  ownerId: string,
  { from, to }: AwayRange,
): Promise<AwayRange[]> {
  return trx
    .deleteFrom('markedAwayRanges')
    .where('ownerId', '=', ownerId)
    .where('fromDate', '<=', to)
    .where('toDate', '>=', from)
    .returning(['fromDate as from', 'toDate as to'])
    .execute();
}

export async function insertMarkedRange(
  trx: Trx,
  ownerId: string,
  { from, to }: AwayRange,
): Promise<void> {
  await trx
    .insertInto('markedAwayRanges')
    .values({ ownerId, fromDate: from, toDate: to })
    .execute();
}

export function listWishes(db: Db, ownerId: string): Promise<Wish[]> {
  return db
    .selectFrom('wishes')
    .select(['id', 'name', 'points', 'fromDate as from'])
    .where('ownerId', '=', ownerId)
    .execute();
}

export async function upsertWish(
  trx: Trx,
  ownerId: string,
  { id, name, points, from }: Wish,
): Promise<void> {
  const fields = { name, points, fromDate: from };
  await trx
    .insertInto('wishes')
    .values({ ownerId, id, ...fields })
    .onConflict((conflict) => conflict.columns(['ownerId', 'id']).doUpdateSet(fields))
    .execute();
}

export async function deleteWish(trx: Trx, ownerId: string, id: string): Promise<void> {
  await trx.deleteFrom('wishes').where('ownerId', '=', ownerId).where('id', '=', id).execute();
}
