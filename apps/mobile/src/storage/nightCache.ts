import type { Session, SessionChanges } from '@smart-mattress/contract';

import type { Database } from './database';
import { createNightReader, type NightReader } from './nightReader';
import { packEntry } from './packedEntries';
import { NO_NIGHT_EDITS, type UnsentNightEdits } from './unsentNightEdits';

/** A copy of every night's summary and rating, their balance, and the epochs of recent or opened nights. */
export interface NightCache {
  /** Nothing changes between the reads of one `work`. */
  read<T>(work: (nights: NightReader) => Promise<T>): Promise<T>;
  /** Stores all of the pages or none, so the balance always belongs to the nights. */
  applyChanges(pages: readonly SessionChanges[]): Promise<void>;
  /** Takes the epochs as recorded, so that a trim can be changed or undone offline. */
  saveEpochs(sessions: readonly Session[]): Promise<void>;
}

export function createNightCache(
  database: Database,
  accountId: string,
  readUnsent: () => UnsentNightEdits = () => NO_NIGHT_EDITS,
): NightCache {
  return {
    read: (work) =>
      database.read((connection) => work(createNightReader(connection, accountId, readUnsent()))),

    applyChanges: (pages) =>
      database.write(async (connection) => {
        const run = (sql: string, ...params: (string | number)[]): Promise<unknown> =>
          connection.runAsync(sql, accountId, ...params);
        for (const { nights, fromStart, cursor, balance } of pages) {
          if (fromStart) {
            await run('DELETE FROM nights WHERE account_id = ?');
            await run('DELETE FROM ratings WHERE account_id = ?');
          }
          await run(
            `INSERT OR REPLACE INTO nights
             SELECT ?, value ->> 0, value -> 1, value -> 2 FROM json_each(?)`,
            JSON.stringify(
              nights.map(({ nightOf, sessions }) => [
                nightOf,
                sessions,
                packEntry(nightOf, sessions),
              ]),
            ),
          );
          await run(
            'INSERT OR REPLACE INTO ratings SELECT ?, value ->> 0, value ->> 1 FROM json_each(?)',
            JSON.stringify(
              nights.flatMap(({ nightOf, rating }) => (rating ? [[nightOf, rating]] : [])),
            ),
          );
          await run('INSERT OR REPLACE INTO ledgers VALUES (?, ?, ?)', cursor, balance);
        }
        await run(`DELETE FROM nights WHERE account_id = ? AND sessions = '[]'`);
      }),

    saveEpochs: (sessions) =>
      database.write((connection) =>
        connection.runAsync(
          `INSERT OR REPLACE INTO epochs
           SELECT ?, value ->> 0, value ->> 1, value -> 2 FROM json_each(?)`,
          accountId,
          JSON.stringify(
            sessions.map(({ id, digest, recorded, stages, movement }) => [
              id,
              recorded?.digest ?? digest,
              { stages, movement },
            ]),
          ),
        ),
      ),
  };
}
