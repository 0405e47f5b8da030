import { openDatabase, type Connection, type Database } from './database';
import { addFieldsToScheduleEdits } from './migrations/addScheduleFields';

function createQueues(connection: Connection): Promise<void> {
  return connection.execAsync(
    `CREATE TABLE queues (
       account_id TEXT NOT NULL, name TEXT NOT NULL, items TEXT NOT NULL,
       PRIMARY KEY (account_id, name))`,
  );
}

/** A file of its own: it holds the only copy of unsent edits, so it outlives a damaged cache. */
export function openOutboxDatabase(): Promise<Database> {
  return openDatabase('outbox.db', [createQueues, addFieldsToScheduleEdits]);
}
