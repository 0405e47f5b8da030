import type { SavingsTerms } from '@smart-mattress/contract';
import type { LocalDate } from '@smart-mattress/domain';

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

export async function readTerms(db: Db, ownerId: string): Promise<SavingsTerms> {
  const [goals, away] = await Promise.all([
    db
      .selectFrom('monthlyGoals')
      .select(['month', 'points'])
      .where('ownerId', '=', ownerId)
      .orderBy('month')
      .execute(),
    db
      .selectFrom('awayRanges')
      .select(['fromDate as from', 'toDate as to'])
      .where('ownerId', '=', ownerId)
      .orderBy('fromDate')
      .execute(),
  ]);
  return { goals, away };
}
