import initSqlJs from 'sql.js';

/** expo-sqlite's async calls on real SQLite. Files outlive a closed connection, as on a phone. */
export const files = new Map<string, any>();
const engine = initSqlJs();

export async function writeFile(name: string, bytes: Uint8Array) {
  files.set(name, new (await engine).Database(bytes));
}

export async function deleteDatabaseAsync(name: string) {
  files.delete(name);
}

export async function openDatabaseAsync(name: string) {
  if (!files.has(name)) files.set(name, new (await engine).Database());
  const file = files.get(name);

  async function getAllAsync(sql: string, ...params: any[]) {
    const statement = file.prepare(sql, params.flat());
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    statement.free();
    return rows;
  }

  return {
    getAllAsync,
    runAsync: getAllAsync,
    getFirstAsync: async (sql: string, ...params: any[]) =>
      (await getAllAsync(sql, ...params))[0] ?? null,
    execAsync: async (sql: string) => void file.exec(sql),
    closeAsync: async () => undefined,
    async withTransactionAsync(work: () => Promise<void>) {
      file.exec('BEGIN');
      try {
        await work();
        file.exec('COMMIT');
      } catch (error) {
        file.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
