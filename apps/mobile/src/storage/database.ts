import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import pLimit from 'p-limit';

export type Connection = Pick<SQLiteDatabase, 'getAllAsync' | 'runAsync' | 'execAsync'>;

/** Reads and writes run one at a time, so a read never sees part of a write. */
export interface Database {
  read<T>(work: (connection: Connection) => Promise<T>): Promise<T>;
  /** Runs `work` in a transaction. */
  write(work: (connection: Connection) => Promise<unknown>): Promise<void>;
  close(): Promise<void>;
}

export type Migration = (connection: Connection) => Promise<void>;

export class NewerDatabaseError extends Error {}

/** `migrations[n]` takes the file from format n to n + 1, kept in SQLite's `user_version`. */
async function migrate(sqlite: SQLiteDatabase, migrations: Migration[]): Promise<void> {
  const row = await sqlite.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > migrations.length) {
    throw new NewerDatabaseError(`Format ${version} was written by a newer release`);
  }
  if (version === migrations.length) return;
  await sqlite.withTransactionAsync(async () => {
    for (const apply of migrations.slice(version)) await apply(sqlite);
    await sqlite.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
}

export async function openDatabase(name: string, migrations: Migration[]): Promise<Database> {
  const sqlite = await openDatabaseAsync(name);
  try {
    await migrate(sqlite, migrations);
  } catch (error) {
    await sqlite.closeAsync();
    throw error;
  }
  // Everything shares one connection, and exclusive transactions do not exist on web.
  const inTurn = pLimit(1);
  return {
    read: (work) => inTurn(() => work(sqlite)),
    write: (work) =>
      inTurn(() => sqlite.withTransactionAsync(async () => void (await work(sqlite)))),
    close: () => inTurn(() => sqlite.closeAsync()),
  };
}
