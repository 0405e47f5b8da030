import type { PushMessages, PushToken, PushTokenRequest } from '@smart-mattress/contract';
import { DAY_MS, type Instant, type LocalDate } from '@smart-mattress/domain';

import { announce } from '../changes/announce';
import type { Context } from '../context';
import type { Trx } from '../db/schema';

/** A report is news for this long after getting up, so a backfill notifies of its last night only. */
const NEWS_MS = DAY_MS;

/** Each sign-in has at most one push token, which ends with it. */
export async function savePushToken(
  { write }: Context,
  ownerId: string,
  signInHash: string,
  { token, platform }: PushTokenRequest,
): Promise<PushToken> {
  await write((trx) =>
    trx
      .insertInto('pushTokens')
      .values({ signInHash, ownerId, token, platform })
      .onConflict((conflict) => conflict.column('signInHash').doUpdateSet({ token, platform }))
      .execute(),
  );
  return { ownerId, token, platform };
}

export async function deletePushToken({ write }: Context, signInHash: string): Promise<void> {
  await write((trx) => trx.deleteFrom('pushTokens').where('signInHash', '=', signInHash).execute());
}

/** Leaves a message for each of the owner's phones, once per night. The account is locked. */
export async function notifyReportReady(
  trx: Trx,
  { ownerId, nightOf, sessionId }: { ownerId: string; nightOf: LocalDate; sessionId: string },
  now: Instant,
): Promise<void> {
  const { outOfBedAt } = await trx
    .selectFrom('sessions')
    .select('outOfBedAt')
    .where('id', '=', sessionId)
    .executeTakeFirstOrThrow();
  const waitingUntil = outOfBedAt + NEWS_MS;
  if (waitingUntil <= now) return;
  const isFirst = await trx
    .insertInto('notifiedNights')
    .values({ ownerId, nightOf })
    .onConflict((conflict) => conflict.doNothing())
    .returning('nightOf')
    .executeTakeFirst();
  if (!isFirst) return;
  await trx
    .updateTable('pushTokens')
    .set({ waitingNight: nightOf, waitingUntil })
    .where('ownerId', '=', ownerId)
    .where((eb) => eb('waitingNight', 'is', null).or('waitingNight', '<', nightOf))
    .execute();
  await announce(trx, ownerId, ['notifications']);
}

/** Hands a message over once, however many calls race for it. */
export async function collectMessages(
  { db, write, now }: Context,
  signInHash: string,
): Promise<PushMessages> {
  const waiting = await db
    .selectFrom('pushTokens')
    .select('waitingNight')
    .where('signInHash', '=', signInHash)
    .where('waitingUntil', '>', now())
    .executeTakeFirst();
  const nightOf = waiting?.waitingNight;
  if (!nightOf) return { messages: [] };
  const taken = await write((trx) =>
    trx
      .updateTable('pushTokens')
      .set({ waitingNight: null, waitingUntil: null })
      .where((eb) => eb.and({ signInHash, waitingNight: nightOf }))
      .returning('token')
      .executeTakeFirst(),
  );
  return { messages: taken ? [{ kind: 'reportReady', nightOf }] : [] };
}
