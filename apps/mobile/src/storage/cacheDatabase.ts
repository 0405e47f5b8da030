import { deleteDatabaseAsync } from 'expo-sqlite';

import { NewerDatabaseError, openDatabase, type Database } from './database';
import { createCacheFormat1 } from './migrations/cacheFormat1';
import { upgradeCacheToFormat2 } from './migrations/cacheFormat2';

const FILE = 'cache.db';
const MIGRATIONS = [createCacheFormat1, upgradeCacheToFormat2];
const TABLES = ['answers', 'ledgers', 'nights', 'ratings', 'epochs'];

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

  async function replaceIfDamaged<T>(work: (database: Database) => Promise<T>): Promise<T> {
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
      replaceIfDamaged((database) => database.read(work)).catch(async (error: unknown) => {
        if (!isUnusable(error)) throw error;
        return (await current).read(work);
      }),
    // Not repeated on the new file: changes to the nights make no sense without the nights.
    write: (work) => replaceIfDamaged((database) => database.write(work)),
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
