import type { Topic } from '@smart-mattress/contract';

import type { Trx } from '../db/schema';
import { wakeOnCommit } from '../db/store';

/** Tells the owner's phones to read these topics again, once `trx` commits. */
export async function announce(trx: Trx, ownerId: string, topics: Topic[]): Promise<void> {
  if (topics.length === 0) return;
  await trx
    .updateTable('topicVersions')
    .set((eb) => Object.fromEntries(topics.map((topic) => [topic, eb(topic, '+', 1)])))
    .where('ownerId', '=', ownerId)
    .execute();
  wakeOnCommit(trx, ownerId);
}
