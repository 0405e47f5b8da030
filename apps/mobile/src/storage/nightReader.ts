import type { PackedSession, SessionSummary } from '@smart-mattress/contract';
import type { LocalDate } from '@smart-mattress/domain';

import type { Connection } from './database';

/** What the phone's copy of the nights amounts to. Both dates are null when it has no night. */
interface NightsOverview {
  /** Where the copy stands in `GET /sessions/changes`. */
  cursor: string;
  /** The server's balance for exactly these nights. */
  balance: number;
  oldestNight: LocalDate | null;
  newestNight: LocalDate | null;
}

export interface NightReader {
  /** Undefined until the phone has had all of the server's nights once. */
  overview(): Promise<NightsOverview | undefined>;
  /** Sessions by night and start; both dates are included. */
  range(from: LocalDate, to: LocalDate): Promise<SessionSummary[]>;
  all(): Promise<SessionSummary[]>;
  /** The sessions of the newest nights, newest night first. */
  newest(nightCount: number): Promise<SessionSummary[][]>;
  /** The sessions of the last nights before `date` that have a score. */
  scoredBefore(date: LocalDate, nightCount: number): Promise<SessionSummary[]>;
  /** Leaves out a session whose epochs were never saved, or that has changed since. */
  withEpochs(sessions: readonly SessionSummary[]): Promise<PackedSession[]>;
}

export function createNightReader(connection: Connection, accountId: string): NightReader {
  async function selectNights(
    clause: string,
    ...params: (string | number)[]
  ): Promise<SessionSummary[][]> {
    const rows = await connection.getAllAsync<{ sessions: string }>(
      `SELECT sessions FROM nights WHERE account_id = ? ${clause}`,
      accountId,
      ...params,
    );
    return rows.map(({ sessions }) => JSON.parse(sessions));
  }

  return {
    async overview() {
      const rows = await connection.getAllAsync<NightsOverview>(
        `SELECT cursor, balance,
           (SELECT min(night_of) FROM nights WHERE account_id = ledgers.account_id) AS oldestNight,
           (SELECT max(night_of) FROM nights WHERE account_id = ledgers.account_id) AS newestNight
         FROM ledgers WHERE account_id = ?`,
        accountId,
      );
      return rows[0];
    },

    range: async (from, to) =>
      (await selectNights('AND night_of BETWEEN ? AND ? ORDER BY night_of', from, to)).flat(),

    all: async () => (await selectNights('ORDER BY night_of')).flat(),

    newest: (nightCount) => selectNights('ORDER BY night_of DESC LIMIT ?', nightCount),

    async scoredBefore(date, nightCount) {
      const clause = `AND night_of < ?
        AND EXISTS (SELECT 1 FROM json_each(sessions) AS one WHERE one.value ->> 'score' NOT NULL)
        ORDER BY night_of DESC LIMIT ?`;
      return (await selectNights(clause, date, nightCount)).flat();
    },

    async withEpochs(sessions) {
      const rows = await connection.getAllAsync<{ id: string; digest: string; json: string }>(
        `SELECT session_id AS id, digest, json FROM epochs
         WHERE account_id = ? AND session_id IN (SELECT value FROM json_each(?))`,
        accountId,
        JSON.stringify(sessions.map(({ id }) => id)),
      );
      return sessions.flatMap((session) => {
        const row = rows.find(({ id, digest }) => id === session.id && digest === session.digest);
        return row ? { ...session, ...JSON.parse(row.json) } : [];
      });
    },
  };
}
