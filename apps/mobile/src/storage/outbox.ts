import pLimit, { type LimitFunction } from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiError } from '@/api/ApiError';

import type { Database } from './database';

/** Each kind of edit has its own queue, so that one which cannot be sent never holds up an alarm. */
export const QUEUE_NAMES = [
  'scheduleEdits',
  'deviceEdits',
  'accountEdits',
  'checkIns',
  'corrections',
  'wishEdits',
  'awayMarks',
] as const;
export type QueueName = (typeof QUEUE_NAMES)[number];

export type EditRefusal = Pick<ApiError, 'code' | 'message' | 'otherId'>;

export interface QueuedEdit {
  /** Once set, the edit is no longer sent and waits for the sleeper to see it. */
  refusal?: EditRefusal | null;
}

export type QueueChange<Edit> = (edits: readonly Edit[]) => readonly Edit[];
export type Queues = Partial<Record<QueueName, readonly QueuedEdit[]>>;

/** What one account has yet to send. A change is on disk before any reader sees it. */
export interface Outbox {
  queues: StoreApi<Queues>;
  read<Edit extends QueuedEdit>(name: QueueName): readonly Edit[];
  /** Changes run one at a time, each on the result of the one before. */
  update<Edit extends QueuedEdit>(name: QueueName, change: QueueChange<Edit>): Promise<void>;
  /** Runs `send` once the queue's earlier sends have ended, so that its edits arrive in order. */
  sendInTurn(name: QueueName, send: () => Promise<void>): Promise<void>;
}

/** The phone could not write an edit to its disk. */
export class NotStoredError extends Error {}

const NO_EDITS: readonly QueuedEdit[] = [];

export function isUnsent({ refusal }: QueuedEdit): boolean {
  return !refusal;
}

export async function loadOutbox(database: Database, accountId: string): Promise<Outbox> {
  const rows = await database.read((connection) =>
    connection.getAllAsync<{ name: QueueName; items: string }>(
      'SELECT name, items FROM queues WHERE account_id = ?',
      accountId,
    ),
  );
  const queues = createStore<Queues>(() =>
    Object.fromEntries(rows.map((row) => [row.name, JSON.parse(row.items)])),
  );
  const read = <Edit>(name: QueueName): readonly Edit[] =>
    (queues.getState()[name] ?? NO_EDITS) as readonly Edit[];
  const updateInTurn = pLimit(1);
  const sendTurns: Partial<Record<QueueName, LimitFunction>> = {};

  async function store(name: QueueName, edits: readonly QueuedEdit[]): Promise<void> {
    const sql = 'INSERT OR REPLACE INTO queues VALUES (?, ?, ?)';
    await database
      .write((connection) => connection.runAsync(sql, accountId, name, JSON.stringify(edits)))
      .catch((cause: unknown) => Promise.reject(new NotStoredError(name, { cause })));
    queues.setState({ [name]: edits });
  }

  return {
    queues,
    read,
    update: (name, change) => updateInTurn(() => store(name, change(read(name)))),
    sendInTurn: (name, send) => (sendTurns[name] ??= pLimit(1))(send),
  };
}

export function wipeOutbox(database: Database, accountId: string): Promise<void> {
  return database.write((connection) =>
    connection.runAsync('DELETE FROM queues WHERE account_id = ?', accountId),
  );
}
