import { TOPICS, type Topic } from '@smart-mattress/contract';

import type { Trx } from '../db/schema';
import { wakeOnCommit } from '../db/store';
import { raiseVersions } from './queries';

/** Tells the owner's phones to read these topics again, once `trx` commits. */
export async function announce(trx: Trx, ownerId: string, topics: Topic[]): Promise<void> {
  if (topics.length === 0) return;
  await raiseVersions(trx, ownerId, ...TOPICS.map((topic) => Number(topics.includes(topic))));
  wakeOnCommit(trx, ownerId);
}
