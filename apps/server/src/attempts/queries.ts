import type { Instant } from '@smart-mattress/domain';
import { sql } from 'kysely';

import type { Db, Schema, Trx } from '../db/schema';

export type Failures = Schema['failedAttempts'];

export function listFailures(db: Db, keys: string[], now: Instant): Promise<Failures[]> {
  return db
    .selectFrom('failedAttempts')
    .selectAll()
    .where('key', 'in', keys)
    .where('expiresAt', '>', now)
    .execute();
}

/** The window opens with the first failure. The row stays locked until the transaction ends. */
export function addFailure(
  trx: Trx,
  key: string,
  now: Instant,
  windowMs: number,
): Promise<Failures> {
  const isRunning = sql`"failedAttempts"."expiresAt" > ${now} and "failedAttempts".count > 0`;
  return trx
    .insertInto('failedAttempts')
    .values({ key, count: 1, expiresAt: now + windowMs })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${isRunning} then "failedAttempts".count + 1 else 1 end`,
        expiresAt: sql`case when ${isRunning} then "failedAttempts"."expiresAt" else excluded."expiresAt" end`,
      }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function takeBackFailure(trx: Trx, keys: string[]): Promise<void> {
  await trx
    .updateTable('failedAttempts')
    .set((eb) => ({ count: eb('count', '-', 1) }))
    .where('key', 'in', keys)
    .execute();
  await trx.deleteFrom('failedAttempts').where('key', 'in', keys).where('count', '=', 0).execute();
}

export async function isKnownAddress(db: Db, key: string, now: Instant): Promise<boolean> {
  const row = await db
    .selectFrom('knownAddresses')
    .select('key')
    .where('key', '=', key)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  return row !== undefined;
}

export async function upsertKnownAddress(trx: Trx, row: Schema['knownAddresses']): Promise<void> {
  await trx
    .insertInto('knownAddresses')
    .values(row)
    .onConflict((conflict) => conflict.column('key').doUpdateSet(row))
    .execute();
}

/** The first release did not note whose a digest is, so any of these may be an erased member's. */
export async function deleteUnownedAddresses(trx: Trx): Promise<void> {
  await trx.deleteFrom('knownAddresses').where('accountId', 'is', null).execute();
}

export async function deleteOldAttempts(trx: Trx, now: Instant): Promise<void> {
  for (const table of ['failedAttempts', 'knownAddresses'] as const) {
    await trx.deleteFrom(table).where('expiresAt', '<=', now).execute();
  }
}
