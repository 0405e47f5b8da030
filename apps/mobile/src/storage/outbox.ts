import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from './database';

export type QueueName = 'scheduleEdits' | 'checkIns';
type Queues = Record<QueueName, readonly unknown[]>;

/** What one account has yet to send. A change is on disk before any reader sees it. */
export interface Outbox {
  queues: StoreApi<Queues>;
  read<T>(name: QueueName): readonly T[];
  /** Changes run one at a time, each on the result of the one before. */
  update<T>(name: QueueName, change: (items: readonly T[]) => readonly T[]): Promise<void>;
}

export async function loadOutbox(database: Database, accountId: string): Promise<Outbox> {
  const rows = await database.read((connection) =>
    connection.getAllAsync<{ name: QueueName; items: string }>(
      'SELECT name, items FROM queues WHERE account_id = ?',
      accountId,
    ),
  );
  const queues = createStore<Queues>(() => ({
    scheduleEdits: [],
    checkIns: [],
    ...Object.fromEntries(rows.map((row) => [row.name, JSON.parse(row.items)])),
  }));
  const read = <T>(name: QueueName): readonly T[] => queues.getState()[name] as readonly T[];
  const inTurn = pLimit(1);

  return {
    queues,
    read,
    update: (name, change) =>
      inTurn(async () => {
        const items = change(read(name));
        await database.write((connection) =>
          connection.runAsync(
            'INSERT OR REPLACE INTO queues VALUES (?, ?, ?)',
            accountId,
            name,
            JSON.stringify(items),
          ),
        );
        queues.setState({ [name]: items });
      }),
  };
}

export function wipeOutbox(database: Database, accountId: string): Promise<void> {
  return database.write((connection) =>
    connection.runAsync('DELETE FROM queues WHERE account_id = ?', accountId),
  );
}
