import { deleteDatabaseAsync } from 'expo-sqlite';

import { NewerDatabaseError, openDatabase, type Database } from './database';

const FILE = 'cache.db';

const MIGRATIONS = [
  `CREATE TABLE documents (
     account_id TEXT NOT NULL, key TEXT NOT NULL, json TEXT NOT NULL, saved_at INTEGER NOT NULL,
     PRIMARY KEY (account_id, key));
   CREATE TABLE night_cursors (
     account_id TEXT PRIMARY KEY, cursor TEXT NOT NULL, is_complete INTEGER NOT NULL);
   CREATE TABLE nights (
     account_id TEXT NOT NULL, night_of TEXT NOT NULL, sessions TEXT NOT NULL,
     PRIMARY KEY (account_id, night_of));
   CREATE TABLE epochs (
     account_id TEXT NOT NULL, session_id TEXT NOT NULL, digest TEXT NOT NULL, json TEXT NOT NULL,
     PRIMARY KEY (account_id, session_id));
   CREATE TABLE comments (
     account_id TEXT NOT NULL, night_of TEXT NOT NULL, json TEXT NOT NULL,
     PRIMARY KEY (account_id, night_of))`,
];

const TABLES = ['documents', 'night_cursors', 'nights', 'epochs', 'comments'];

/** SQLite's own words for SQLITE_CORRUPT and SQLITE_NOTADB; expo-sqlite passes on no code. */
const DAMAGE = /malformed|not a database/i;

function isUnusable(error: unknown): boolean {
  return error instanceof NewerDatabaseError || DAMAGE.test(String(error));
}

async function openEmpty(): Promise<Database> {
  await deleteDatabaseAsync(FILE);
  return openDatabase(FILE, MIGRATIONS);
}

/** The server has everything in this file, so a damaged one is replaced and filled again. */
export async function openCacheDatabase(onRebuilt: () => void): Promise<Database> {
  let current = openDatabase(FILE, MIGRATIONS).catch((error: unknown) => {
    if (!isUnusable(error)) throw error;
    return openEmpty();
  });
  await current;

  async function mending<T>(work: (database: Database) => Promise<T>): Promise<T> {
    const used = current;
    try {
      return await work(await used);
    } catch (error) {
      if (isUnusable(error) && used === current) {
        current = used.then((damaged) => damaged.close()).then(openEmpty);
        await current;
        onRebuilt();
      }
      throw error;
    }
  }

  return {
    read: (work) =>
      mending((database) => database.read(work)).catch(async (error: unknown) => {
        if (!isUnusable(error)) throw error;
        return (await current).read(work);
      }),
    // Not repeated on the new file: a page of nights makes no sense without those before it.
    write: (work) => mending((database) => database.write(work)),
    close: async () => (await current).close(),
  };
}

/** Leaves only what belongs to `keptAccountId`; null leaves nothing. */
export function wipeCache(database: Database, keptAccountId: string | null): Promise<void> {
  return database.write(async (connection) => {
    for (const table of TABLES) {
      await connection.runAsync(`DELETE FROM ${table} WHERE account_id IS NOT ?`, keptAccountId);
    }
  });
}
