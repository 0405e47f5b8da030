import { openDatabase, type Connection, type Database } from './database';
import { markInstall } from './install';
import { addFieldsToScheduleEdits } from './migrations/addScheduleFields';

function createQueues(connection: Connection): Promise<void> {
  return connection.execAsync(
    `CREATE TABLE queues (
       account_id TEXT NOT NULL, name TEXT NOT NULL, items TEXT NOT NULL,
       PRIMARY KEY (account_id, name))`,
  );
}

async function upgradeToFormat2(connection: Connection): Promise<void> {
  await addFieldsToScheduleEdits(connection);
  // Format 1 left no mark, and its edits must not be taken for those of a backup.
  await markInstall();
}

/** A file of its own: it holds the only copy of unsent edits, so it outlives a damaged cache. */
export function openOutboxDatabase(): Promise<Database> {
  return openDatabase('outbox.db', [createQueues, upgradeToFormat2]);
}
