import type { PushMessages, PushToken, PushTokenRequest } from '@smart-mattress/contract';
import { DAY_MS, type Instant, type LocalDate } from '@smart-mattress/domain';

import { announce } from '../changes/announce';
import type { Context } from '../context';
import type { Db, Trx } from '../db/schema';
import { isLinked } from '../mattresses/mattress';
import { findMattress } from '../mattresses/queries';
import { reportedStateOf } from '../mattresses/reportedState';
import {
  deletePushToken,
  findWaitingNight,
  markNotified,
  readOutOfBedAt,
  setWaitingNight,
  takeWaitingNight,
  upsertPushToken,
} from './queries';

/** Older nights get no notification, so that a batch of old uploads sends at most one. */
const NOTIFY_WITHIN_MS = DAY_MS;

/** Each sign-in has at most one push token, which ends with it. */
export async function savePushToken(
  { write }: Context,
  ownerId: string,
  signInHash: string,
  { token, platform }: PushTokenRequest,
): Promise<PushToken> {
  const saved = { ownerId, token, platform };
  await write((trx) => upsertPushToken(trx, signInHash, saved));
  return saved;
}

export function endNotifications({ write }: Context, signInHash: string): Promise<void> {
  return write((trx) => deletePushToken(trx, signInHash));
}

/** Leaves a message for each of the owner's phones, once per night. The account is locked. */
export async function notifyReportReady(
  trx: Trx,
  { ownerId, nightOf, sessionId }: { ownerId: string; nightOf: LocalDate; sessionId: string },
  now: Instant,
): Promise<void> {
  const waitingUntil = (await readOutOfBedAt(trx, sessionId)) + NOTIFY_WITHIN_MS;
  if (waitingUntil <= now) return;
  if (await markNotified(trx, ownerId, nightOf)) {
    await setWaitingNight(trx, ownerId, nightOf, waitingUntil);
  }
  // Also when the night has only grown: its message may have been held while the sleeper was in bed.
  announce(trx, ownerId, ['notifications']);
}

async function isInBed(db: Db, ownerId: string, now: Instant): Promise<boolean> {
  const mattress = await findMattress(db, 'ownerId', ownerId);
  return !!mattress && isLinked(mattress) && reportedStateOf(mattress, now).occupied === true;
}

/** Hands a message over once, however many calls race for it, and never to someone it might wake. */
export async function collectMessages(
  { db, write, now }: Context,
  ownerId: string,
  signInHash: string,
): Promise<PushMessages> {
  const nightOf = await findWaitingNight(db, signInHash, now());
  if (!nightOf || (await isInBed(db, ownerId, now()))) return { messages: [] };
  const isTaken = await write((trx) => takeWaitingNight(trx, signInHash, nightOf));
  return { messages: isTaken ? [{ kind: 'reportReady', nightOf }] : [] };
}
