import type { Instant } from '@smart-mattress/domain';

import { prepare, type Slots } from '../db/prepare';
import type { AccountRow, Db, Schema, Trx } from '../db/schema';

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

/** Does nothing when the email already has an account. */
export async function insertAccount(trx: Trx, row: AccountRow): Promise<void> {
  await trx
    .insertInto('accounts')
    .values(row)
    .onConflict((conflict) => conflict.column('email').doNothing())
    .execute();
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

/** Keeps the account to `max` tokens, by deleting those that have been unused longest. */
export async function insertToken(trx: Trx, row: Schema['tokens'], max: number): Promise<void> {
  const surplus = trx
    .selectFrom('tokens')
    .select('hash')
    .where('accountId', '=', row.accountId)
    .orderBy('lastUsedAt', 'desc')
    .limit(max)
    .offset(max - 1);
  await trx.deleteFrom('tokens').where('hash', 'in', surplus).execute();
  await trx.insertInto('tokens').values(row).execute();
}

export type TokenHolder = Pick<AccountRow, 'id' | 'membershipActive'> & { lastUsedAt: Instant };

const TOKEN_HOLDER = prepare((db, slot: Slots<{ hash: string }>) =>
  db
    .selectFrom('tokens')
    .innerJoin('accounts', 'accounts.id', 'tokens.accountId')
    .select(['id', 'membershipActive', 'lastUsedAt'])
    .where('hash', '=', slot('hash')),
);

export async function findAccountByToken(db: Db, hash: string): Promise<TokenHolder | undefined> {
  return (await TOKEN_HOLDER.run(db, { hash }))[0];
}

export async function markTokenUsed(trx: Trx, hash: string, lastUsedAt: Instant): Promise<void> {
  await trx.updateTable('tokens').set({ lastUsedAt }).where('hash', '=', hash).execute();
}

export async function deleteTokens(
  trx: Trx,
  by: 'hash' | 'accountId',
  value: string,
): Promise<void> {
  await trx.deleteFrom('tokens').where(by, '=', value).execute();
}

export async function deleteTokensUnusedSince(trx: Trx, instant: Instant): Promise<void> {
  await trx.deleteFrom('tokens').where('lastUsedAt', '<=', instant).execute();
}
