import type { Topic } from '@smart-mattress/contract';

import type { Trx } from '../db/schema';
import { runBeforeCommit, wakeOnCommit } from '../db/store';
import { raiseVersion } from './queries';

/** Tells the owner's phones to read these topics again, once `trx` commits. */
export function announce(trx: Trx, ownerId: string, topics: Topic[]): void {
  for (const topic of topics) {
    runBeforeCommit(trx, `${ownerId} ${topic}`, () => raiseVersion(trx, ownerId, topic));
    wakeOnCommit(trx, ownerId);
  }
}
