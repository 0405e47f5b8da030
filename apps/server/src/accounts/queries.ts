import type { AccountRow, Db, Trx } from '../db/schema';

export function findAccountByEmail(db: Db, email: string): Promise<AccountRow | undefined> {
  return db.selectFrom('accounts').selectAll().where('email', '=', email).executeTakeFirst();
}

export function readAccountWithGoal(
  db: Db,
  id: string,
): Promise<AccountRow & { monthlyGoal: number | null }> {
  return db
    .selectFrom('accounts')
    .selectAll()
    .select((eb) =>
      eb
        .selectFrom('monthlyGoals')
        .select('points')
        .where('ownerId', '=', id)
        .orderBy('month', 'desc')
        .limit(1)
        .as('monthlyGoal'),
    )
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}

/** Makes every other change to this account, its nights and its points wait for `trx`. */
export function lockAccount(trx: Trx, id: string): Promise<AccountRow> {
  return trx
    .selectFrom('accounts')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

/** False when the email already has an account. */
export async function insertAccount(trx: Trx, row: AccountRow): Promise<boolean> {
  const inserted = await trx
    .insertInto('accounts')
    .values(row)
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .execute();
  return inserted.length > 0;
}

export async function updateAccount(
  trx: Trx,
  id: string,
  changes: Partial<AccountRow>,
): Promise<void> {
  if (Object.values(changes).every((value) => value === undefined)) return;
  await trx.updateTable('accounts').set(changes).where('id', '=', id).execute();
}

/** Earlier months keep the goal that they had. */
export async function setGoalFrom(
  trx: Trx,
  ownerId: string,
  month: string,
  points: number | null,
): Promise<void> {
  await trx
    .deleteFrom('monthlyGoals')
    .where('ownerId', '=', ownerId)
    .where('month', '>=', month)
    .execute();
  await trx.insertInto('monthlyGoals').values({ ownerId, month, points }).execute();
}
