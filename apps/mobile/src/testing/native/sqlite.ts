import initSqlJs from 'sql.js';

import { nativeCall } from './appProcess';

/** expo-sqlite's async calls on real SQLite. Files outlive a closed connection, as on a phone. */
export const files = new Map<string, any>();
const filesInTransaction = new Set<any>();
const engine = initSqlJs();

export async function writeFile(name: string, bytes: Uint8Array) {
  files.set(name, new (await engine).Database(bytes));
}

/** What SQLite does with the journal of a process that was killed. */
export function rollBackOpenTransactions() {
  filesInTransaction.forEach((file) => file.exec('ROLLBACK'));
  filesInTransaction.clear();
}

export const deleteDatabaseAsync = nativeCall((name: string) => void files.delete(name));

function connect(file: any) {
  function query(sql: string, ...params: any[]) {
    const statement = file.prepare(sql, params.flat());
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    statement.free();
    return rows;
  }

  const begin = nativeCall(() => {
    file.exec('BEGIN');
    filesInTransaction.add(file);
  });
  const end = nativeCall((statement: string) => {
    file.exec(statement);
    filesInTransaction.delete(file);
  });

  return {
    getAllAsync: nativeCall(query),
    getFirstAsync: nativeCall((sql: string, ...params: any[]) => query(sql, ...params)[0] ?? null),
    runAsync: nativeCall((sql: string, ...params: any[]) => {
      query(sql, ...params);
      return query('SELECT changes() AS changes, last_insert_rowid() AS lastInsertRowId')[0];
    }),
    execAsync: nativeCall((sql: string) => void file.exec(sql)),
    closeAsync: nativeCall(() => undefined),
    async withTransactionAsync(work: () => Promise<void>) {
      await begin();
      try {
        await work();
        await end('COMMIT');
      } catch (error) {
        await end('ROLLBACK');
        throw error;
      }
    },
  };
}

export const openDatabaseAsync = nativeCall(async (name: string) => {
  const { Database } = await engine;
  if (!files.has(name)) files.set(name, new Database());
  return connect(files.get(name));
});
