import type { PushToken } from '@smart-mattress/contract';
import type { Instant, LocalDate } from '@smart-mattress/domain';

import type { Db, Trx } from '../db/schema';

export async function upsertPushToken(
  trx: Trx,
  signInHash: string,
  { ownerId, token, platform }: PushToken,
): Promise<void> {
  await trx
    .insertInto('pushTokens')
    .values({ signInHash, ownerId, token, platform })
    .onConflict((conflict) => conflict.column('signInHash').doUpdateSet({ token, platform }))
    .execute();
}

export async function deletePushToken(trx: Trx, signInHash: string): Promise<void> {
  await trx.deleteFrom('pushTokens').where('signInHash', '=', signInHash).execute();
}

export async function readOutOfBedAt(db: Db, sessionId: string): Promise<Instant> {
  const { outOfBedAt } = await db
    .selectFrom('sessions')
    .select('outOfBedAt')
    .where('id', '=', sessionId)
    .executeTakeFirstOrThrow();
  return outOfBedAt;
}

/** False when the night was already marked. */
export async function markNotified(
  trx: Trx,
  ownerId: string,
  nightOf: LocalDate,
): Promise<boolean> {
  const inserted = await trx
    .insertInto('notifiedNights')
    .values({ ownerId, nightOf })
    .onConflict((conflict) => conflict.doNothing())
    .returning('nightOf')
    .execute();
  return inserted.length > 0;
}

/** A message about a later night stays in place. */
export async function setWaitingNight(
  trx: Trx,
  ownerId: string,
  waitingNight: LocalDate,
  waitingUntil: Instant,
): Promise<void> {
  await trx
    .updateTable('pushTokens')
    .set({ waitingNight, waitingUntil })
    .where('ownerId', '=', ownerId)
    .where((eb) => eb('waitingNight', 'is', null).or('waitingNight', '<', waitingNight))
    .execute();
}

export async function findWaitingNight(
  db: Db,
  signInHash: string,
  now: Instant,
): Promise<LocalDate | undefined> {
  const waiting = await db
    .selectFrom('pushTokens')
    .select('waitingNight')
    .where('signInHash', '=', signInHash)
    .where('waitingUntil', '>', now)
    .executeTakeFirst();
  return waiting?.waitingNight ?? undefined;
}

/** False when another call took it first. */
export async function takeWaitingNight(
  trx: Trx,
  signInHash: string,
  waitingNight: LocalDate,
): Promise<boolean> {
  const taken = await trx
    .updateTable('pushTokens')
    .set({ waitingNight: null, waitingUntil: null })
    .where((eb) => eb.and({ signInHash, waitingNight }))
    .returning('token')
    .execute();
  return taken.length > 0;
}
