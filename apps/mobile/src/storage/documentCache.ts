import type { Database } from './database';

export interface CachedDocument {
  key: readonly unknown[];
  value: unknown;
  /** On the phone's clock, in milliseconds. */
  savedAt: number;
}

/** The last answer to each query, for one account. */
export interface DocumentCache {
  readAll(): Promise<CachedDocument[]>;
  save(document: CachedDocument): Promise<void>;
}

export function createDocumentCache(database: Database, accountId: string): DocumentCache {
  return {
    async readAll() {
      const rows = await database.read((connection) =>
        connection.getAllAsync<{ key: string; json: string; saved_at: number }>(
          'SELECT key, json, saved_at FROM documents WHERE account_id = ?',
          accountId,
        ),
      );
      return rows.map((row) => ({
        key: JSON.parse(row.key),
        value: JSON.parse(row.json),
        savedAt: row.saved_at,
      }));
    },
    save: ({ key, value, savedAt }) =>
      database.write((connection) =>
        connection.runAsync(
          'INSERT OR REPLACE INTO documents VALUES (?, ?, ?, ?)',
          accountId,
          JSON.stringify(key),
          JSON.stringify(value),
          savedAt,
        ),
      ),
  };
}
