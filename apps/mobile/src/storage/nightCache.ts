import type { PackedSession, SessionChanges, SessionSummary } from '@smart-mattress/contract';
import type { LocalDate } from '@smart-mattress/domain';

import type { Database } from './database';

/** A copy of every night's summary, and the epochs of those that were recent or opened. */
export interface NightCache {
  readCursor(): Promise<string | undefined>;
  applyChanges(changes: SessionChanges): Promise<void>;
  /** Sessions by night and start; both dates are included. */
  readRange(from: LocalDate, to: LocalDate): Promise<SessionSummary[]>;
  /** The sessions of the newest nights, newest night first. */
  readNewest(nightCount: number): Promise<SessionSummary[][]>;
  readOldestNight(): Promise<LocalDate | null>;
  /** The sessions of the last nights before `date` that have a score. */
  readScoredBefore(date: LocalDate, nightCount: number): Promise<SessionSummary[]>;
  /** Every session, oldest first. Null while pages of the history are still to come. */
  readAll(): Promise<SessionSummary[] | null>;
  /** Leaves out a session whose epochs were never saved, or that has changed since. */
  readEpochs(sessions: readonly SessionSummary[]): Promise<PackedSession[]>;
  saveEpochs(sessions: readonly PackedSession[]): Promise<void>;
}

export function createNightCache(database: Database, accountId: string): NightCache {
  async function select(sql: string, ...params: (string | number)[]): Promise<string[]> {
    const rows = await database.read((connection) =>
      connection.getAllAsync<{ value: string }>(sql, accountId, ...params),
    );
    return rows.map((row) => row.value);
  }

  async function selectNights(
    clause: string,
    ...params: (string | number)[]
  ): Promise<SessionSummary[][]> {
    const sql = `SELECT sessions AS value FROM nights WHERE account_id = ? ${clause}`;
    return (await select(sql, ...params)).map((json) => JSON.parse(json));
  }

  return {
    readCursor: async () =>
      (await select('SELECT cursor AS value FROM night_cursors WHERE account_id = ?'))[0],

    // json_each stores a page in one statement; on web each statement is a trip to a worker.
    applyChanges: ({ nights, cursor, fromStart, more }) =>
      database.write(async (connection) => {
        if (fromStart)
          await connection.runAsync('DELETE FROM nights WHERE account_id = ?', accountId);
        await connection.runAsync(
          `INSERT OR REPLACE INTO nights
           SELECT ?, value ->> 'nightOf', value -> 'sessions' FROM json_each(?)`,
          accountId,
          JSON.stringify(nights),
        );
        if (nights.some((night) => night.sessions.length === 0)) {
          await connection.runAsync(`DELETE FROM nights WHERE sessions = '[]'`);
        }
        await connection.runAsync(
          'INSERT OR REPLACE INTO night_cursors VALUES (?, ?, ?)',
          accountId,
          cursor,
          Number(!more),
        );
      }),

    readRange: async (from, to) =>
      (await selectNights('AND night_of BETWEEN ? AND ? ORDER BY night_of', from, to)).flat(),

    readNewest: (nightCount) => selectNights('ORDER BY night_of DESC LIMIT ?', nightCount),

    async readOldestNight() {
      const [sessions] = await selectNights('ORDER BY night_of LIMIT 1');
      return sessions?.[0]?.nightOf ?? null;
    },

    async readScoredBefore(date, nightCount) {
      const clause = `AND night_of < ?
        AND EXISTS (SELECT 1 FROM json_each(sessions) AS one WHERE one.value ->> 'score' NOT NULL)
        ORDER BY night_of DESC LIMIT ?`;
      return (await selectNights(clause, date, nightCount)).flat();
    },

    async readAll() {
      const [complete] = await select(
        'SELECT cursor AS value FROM night_cursors WHERE account_id = ? AND is_complete',
      );
      return complete === undefined ? null : (await selectNights('ORDER BY night_of')).flat();
    },

    async readEpochs(sessions) {
      const rows = await database.read((connection) =>
        connection.getAllAsync<{ id: string; digest: string; json: string }>(
          `SELECT session_id AS id, digest, json FROM epochs
           WHERE account_id = ? AND session_id IN (SELECT value FROM json_each(?))`,
          accountId,
          JSON.stringify(sessions.map(({ id }) => id)),
        ),
      );
      return sessions.flatMap((session) => {
        const row = rows.find(({ id, digest }) => id === session.id && digest === session.digest);
        return row ? { ...session, ...JSON.parse(row.json) } : [];
      });
    },

    saveEpochs: (sessions) =>
      database.write((connection) =>
        connection.runAsync(
          `INSERT OR REPLACE INTO epochs
           SELECT ?, value ->> 0, value ->> 1, value -> 2 FROM json_each(?)`,
          accountId,
          JSON.stringify(
            sessions.map(({ id, digest, stages, movement }) => [id, digest, { stages, movement }]),
          ),
        ),
      ),
  };
}
