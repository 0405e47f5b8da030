import { DAY_MS, type Instant } from '@smart-mattress/domain';

import type { Context } from '../context';
import { prepared } from '../db/prepared';
import type { AccountRow, Trx } from '../db/schema';
import { hashSecret, newSecret } from '../hashing';

const UNUSED_LIFETIME_MS = 90 * DAY_MS;
const MAX_TOKENS = 100;

export async function issueToken(trx: Trx, accountId: string, now: Instant): Promise<string> {
  const token = newSecret();
  const idlest = trx
    .selectFrom('tokens')
    .select('hash')
    .where('accountId', '=', accountId)
    .orderBy('lastUsedAt', 'desc')
    .limit(MAX_TOKENS)
    .offset(MAX_TOKENS - 1);
  await trx.deleteFrom('tokens').where('hash', 'in', idlest).execute();
  await trx
    .insertInto('tokens')
    .values({ hash: hashSecret(token), accountId, lastUsedAt: now })
    .execute();
  return token;
}

const selectHolder = prepared((db, hash: string) =>
  db
    .selectFrom('tokens')
    .innerJoin('accounts', 'accounts.id', 'tokens.accountId')
    .select(['id', 'membershipActive', 'lastUsedAt'])
    .where('hash', '=', hash),
);

export async function findTokenHolder(
  { db, write, now, isOutage }: Context,
  hash: string,
): Promise<Pick<AccountRow, 'id' | 'membershipActive'> | undefined> {
  const [holder] = await selectHolder(db, hash);
  if (!holder || now() - holder.lastUsedAt >= UNUSED_LIFETIME_MS) return undefined;
  // Use is noted once a day, so that reads stay reads; and a full disk must not stop them.
  if (now() - holder.lastUsedAt >= DAY_MS) {
    await write((trx) =>
      trx.updateTable('tokens').set({ lastUsedAt: now() }).where('hash', '=', hash).execute(),
    ).catch((error: Error) => {
      if (!isOutage(error)) throw error;
    });
  }
  return holder;
}

export async function deleteTokens(
  trx: Trx,
  by: 'hash' | 'accountId',
  value: string,
): Promise<void> {
  await trx.deleteFrom('tokens').where(by, '=', value).execute();
}

export async function deleteExpiredTokens(trx: Trx, now: Instant): Promise<void> {
  await trx
    .deleteFrom('tokens')
    .where('lastUsedAt', '<=', now - UNUSED_LIFETIME_MS)
    .execute();
}
