import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';

import type { Database } from './database';

export type AnswerCache = ReturnType<typeof experimental_createQueryPersister>;

/** Keeps the server's last answer to each query, for one account. */
export function createAnswerCache(database: Database, accountId: string): AnswerCache {
  const write = (sql: string, ...params: string[]): Promise<void> =>
    database.write((connection) => connection.runAsync(sql, accountId, ...params));

  async function entries(): Promise<[string, string][]> {
    const rows = await database.read((connection) =>
      connection.getAllAsync<{ key: string; json: string }>(
        'SELECT key, json FROM answers WHERE account_id = ?',
        accountId,
      ),
    );
    return rows.map(({ key, json }) => [key, json]);
  }

  return experimental_createQueryPersister({
    prefix: 'answer',
    maxAge: Infinity,
    storage: {
      entries,
      getItem: async (key) => new Map(await entries()).get(key),
      setItem: (key, json) => write('INSERT OR REPLACE INTO answers VALUES (?, ?, ?)', key, json),
      removeItem: (key) => write('DELETE FROM answers WHERE account_id = ? AND key = ?', key),
    },
  });
}
