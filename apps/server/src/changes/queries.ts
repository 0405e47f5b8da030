import type { Topic } from '@smart-mattress/contract';
import type { Instant } from '@smart-mattress/domain';

import { prepare, type Slots } from '../db/prepare';
import type { Db, Trx } from '../db/schema';

const RAISE_VERSION = prepare((db, slot: Slots<{ ownerId: string; topic: Topic }>) =>
  db
    .insertInto('topics')
    .values({ ownerId: slot('ownerId'), topic: slot('topic'), version: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(['ownerId', 'topic'])
        .doUpdateSet((eb) => ({ version: eb('topics.version', '+', 1) })),
    ),
);

export async function raiseVersion(trx: Trx, ownerId: string, topic: Topic): Promise<void> {
  await RAISE_VERSION.run(trx, { ownerId, topic });
}

interface VersionRow {
  topic: Topic | null;
  version: number | null;
  membershipActive: number;
  lastSeenAt: Instant | null;
}

const VERSIONS = prepare((db, slot: Slots<{ ownerId: string }>) =>
  db
    .selectFrom('accounts')
    .leftJoin('topics', 'topics.ownerId', 'accounts.id')
    .leftJoin('mattresses', 'mattresses.ownerId', 'accounts.id')
    .select(['topic', 'version', 'membershipActive', 'lastSeenAt'])
    .where('accounts.id', '=', slot('ownerId')),
);

/** Each row also has the membership and the last heartbeat, which spares a poll two queries. */
export function listVersions(db: Db, ownerId: string): Promise<VersionRow[]> {
  return VERSIONS.run(db, { ownerId });
}
