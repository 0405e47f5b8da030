import { TOPICS, type Topic } from '@smart-mattress/contract';
import type { Instant } from '@smart-mattress/domain';

import { prepared } from '../db/prepared';
import type { Db, Trx } from '../db/schema';

type Versions = Record<Topic, number>;

export async function insertVersions(trx: Trx, ownerId: string): Promise<void> {
  const zeros = Object.fromEntries(TOPICS.map((topic) => [topic, 0])) as Versions;
  await trx
    .insertInto('topicVersions')
    .values({ ownerId, ...zeros })
    .execute();
}

/** Takes a step of 0 or 1 for each of `TOPICS`, so that one statement serves every write. */
export const raiseVersions = prepared((db, ownerId: string, ...steps: number[]) =>
  db
    .updateTable('topicVersions')
    .set((eb) => Object.fromEntries(TOPICS.map((topic, n) => [topic, eb(topic, '+', steps[n]!)])))
    .where('ownerId', '=', ownerId),
);

export function readVersions(
  db: Db,
  ownerId: string,
): Promise<Versions & { membershipActive: number; lastSeenAt: Instant | null }> {
  return db
    .selectFrom('topicVersions')
    .innerJoin('accounts', 'accounts.id', 'topicVersions.ownerId')
    .leftJoin('mattresses', 'mattresses.ownerId', 'topicVersions.ownerId')
    .selectAll('topicVersions')
    .select(['membershipActive', 'lastSeenAt'])
    .where('topicVersions.ownerId', '=', ownerId)
    .executeTakeFirstOrThrow();
}
