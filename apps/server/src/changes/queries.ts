import type { Topic } from '@smart-mattress/contract';
import type { Instant } from '@smart-mattress/domain';
import { sql } from 'kysely';

import { enqueue } from '../db/enqueue';
import type { Db, Trx } from '../db/schema';

export function raiseVersion(trx: Trx, ownerId: string, topic: Topic): Promise<void> {
  return enqueue(
    trx,
    sql`insert into topics ("ownerId", topic, version) values (${ownerId}, ${topic}, 1)
      on conflict ("ownerId", topic) do update set version = topics.version + 1`,
  );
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
