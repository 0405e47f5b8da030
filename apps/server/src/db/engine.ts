import type { Db, Trx } from './schema';

/** All that differs between SQLite and PostgreSQL. */
export interface Engine {
  db: Db;
  /** Resolves once the work is durable. */
  transact<T>(work: (trx: Trx) => Promise<T>): Promise<T>;
  /** Reads that all see the database as it stood at one instant. */
  readSnapshot<T>(read: (db: Db) => Promise<T>): Promise<T>;
  /** One transaction with no time limit, while no other process migrates. */
  changeSchema(work: (trx: Trx) => Promise<void>): Promise<void>;
  /** Wakes the long polls on `key` in other processes. */
  broadcast(key: string): void;
  /** Whether the error is the database's trouble, which may pass, and not a fault of ours. */
  isOutage(error: Error & { code?: string }): boolean;
  close(): Promise<void>;
}
