import { DAY_MS, type Instant } from '@smart-mattress/domain';

import type { Context } from '../context';
import type { Trx } from '../db/schema';
import { hashSecret, newSecret } from '../hashing';
import { deleteTokensUnusedSince, findAccountByToken, insertToken, markTokenUsed } from './queries';
import type { TokenHolder } from './queries';

const UNUSED_LIFETIME_MS = 90 * DAY_MS;
const MAX_TOKENS = 100;

export async function issueToken(trx: Trx, accountId: string, now: Instant): Promise<string> {
  const token = newSecret();
  await insertToken(trx, { hash: hashSecret(token), accountId, lastUsedAt: now }, MAX_TOKENS);
  return token;
}

export async function findTokenHolder(
  { db, write, now, isOutage }: Context,
  hash: string,
): Promise<TokenHolder | undefined> {
  const holder = await findAccountByToken(db, hash);
  if (!holder || now() - holder.lastUsedAt >= UNUSED_LIFETIME_MS) return undefined;
  // Stored only once a day, so that few reads write. A read must still work on a full disk.
  if (now() - holder.lastUsedAt >= DAY_MS) {
    await write((trx) => markTokenUsed(trx, hash, now())).catch((error: Error) => {
      if (!isOutage(error)) throw error;
    });
  }
  return holder;
}

export function deleteExpiredTokens(trx: Trx, now: Instant): Promise<void> {
  return deleteTokensUnusedSince(trx, now - UNUSED_LIFETIME_MS);
}
