import { DAY_MS, HOUR_MS, MINUTE_MS, type Instant } from '@smart-mattress/domain';

import { ApiError } from '../ApiError';
import type { Context } from '../context';
import type { AccountRow, Trx } from '../db/schema';
import { digestOf } from '../hashing';
import {
  addFailure,
  isKnownAddress,
  listFailures,
  takeBackFailure,
  upsertKnownAddress,
  type Failures,
} from './queries';

export interface Limit {
  key: string;
  max: number;
  windowMs: number;
}

const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const KNOWN_FOR_MS = 365 * DAY_MS;

function limit(max: number, windowMs: number, ...subject: string[]): Limit {
  return { key: digestOf(...subject), max, windowMs };
}

/**
 * Strangers could use up the account's limit, or that of an address shared with them, and so lock a
 * member out. Neither applies at an address from which the member has signed in before.
 */
export async function signInLimits(
  { db, now }: Context,
  email: string,
  address: string,
): Promise<Limit[]> {
  const own = limit(10, QUARTER_HOUR_MS, 'sign-in', email, address);
  if (await isKnownAddress(db, digestOf(email, address), now())) return [own];
  return [
    own,
    limit(50, QUARTER_HOUR_MS, 'sign-in to', email),
    limit(100, QUARTER_HOUR_MS, 'sign-in from', address),
  ];
}

export function rememberAddress(
  trx: Trx,
  { id: accountId, email }: AccountRow,
  address: string,
  now: Instant,
): Promise<void> {
  return upsertKnownAddress(trx, {
    key: digestOf(email, address),
    expiresAt: now + KNOWN_FOR_MS,
    accountId,
  });
}

export function pairingLimits(accountId: string, serial: string, address: string): Limit[] {
  return [
    limit(10, QUARTER_HOUR_MS, 'pairing by', accountId),
    limit(20, HOUR_MS, 'pairing with', serial),
    limit(100, QUARTER_HOUR_MS, 'pairing from', address),
  ];
}

function lockedOutError({ expiresAt }: Failures, now: Instant): ApiError {
  const retryAfterMs = expiresAt - now;
  const message = `Too many failed attempts. Try again in ${Math.ceil(retryAfterMs / MINUTE_MS)} min`;
  return new ApiError('too_many_attempts', message, { retryAfterMs });
}

/** An early check that spares the password hash. `limitAttempts` checks again under a lock. */
export async function refuseIfLockedOut({ db, now }: Context, limits: Limit[]): Promise<void> {
  const failures = await listFailures(
    db,
    limits.map(({ key }) => key),
    now(),
  );
  const exceeded = failures.find(({ key, count }) =>
    limits.some((one) => one.key === key && count >= one.max),
  );
  if (exceeded) throw lockedOutError(exceeded, now());
}

/**
 * Runs a guess, which gives null when it is wrong. The failure is counted first and taken back on
 * success, so that guesses made at once, through any number of processes, cannot outrun a limit.
 */
export function limitAttempts<T>(
  { write, now }: Context,
  limits: Limit[],
  guess: (trx: Trx) => Promise<T | null>,
): Promise<T | null> {
  return write(async (trx) => {
    for (const { key, max, windowMs } of limits) {
      const failures = await addFailure(trx, key, now(), windowMs);
      if (failures.count > max) throw lockedOutError(failures, now());
    }
    const result = await guess(trx);
    if (result !== null)
      await takeBackFailure(
        trx,
        limits.map(({ key }) => key),
      );
    return result;
  });
}
