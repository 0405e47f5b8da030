import type { Topic } from '@smart-mattress/contract';
import type { Instant } from '@smart-mattress/domain';

import type { Db, Trx } from '../db/schema';

export async function raiseVersion(trx: Trx, ownerId: string, topic: Topic): Promise<void> {
  await trx
    .insertInto('topics')
    .values({ ownerId, topic, version: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(['ownerId', 'topic'])
        .doUpdateSet((eb) => ({ version: eb('topics.version', '+', 1) })),
    )
    .execute();
}

interface VersionRow {
  topic: Topic | null;
  version: number | null;
  membershipActive: number;
  lastSeenAt: Instant | null;
}

/** Each row also has the membership and the last heartbeat, which spares a poll two queries. */
export function listVersions(db: Db, ownerId: string): Promise<VersionRow[]> {
  return db
    .selectFrom('accounts')
    .leftJoin('topics', 'topics.ownerId', 'accounts.id')
    .leftJoin('mattresses', 'mattresses.ownerId', 'accounts.id')
    .select(['topic', 'version', 'membershipActive', 'lastSeenAt'])
    .where('accounts.id', '=', ownerId)
    .execute();
}
