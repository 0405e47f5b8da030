import Sqlite from 'better-sqlite3';
import { CompiledQuery, Kysely, SqliteDialect, SqliteDriver, SqliteQueryCompiler } from 'kysely';
import type { DatabaseConnection, SqliteDatabase } from 'kysely';
import { LRUCache } from 'lru-cache';

import type { Engine } from './engine';
import type { Schema } from './schema';

const OUTAGE_CODE = /^SQLITE_(FULL|IOERR|BUSY|LOCKED|CANTOPEN|READONLY|NOMEM)/;

class WriteLockingDriver extends SqliteDriver {
  /** A plain BEGIN fails with SQLITE_BUSY when it later turns into a write. */
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

class NoRowLockCompiler extends SqliteQueryCompiler {
  /** A transaction here locks the whole file, so FOR UPDATE and its kin are left out. */
  protected override visitSelectModifier(
    node: Parameters<SqliteQueryCompiler['visitSelectModifier']>[0],
  ): void {
    if (!/^(For|SkipLocked)/.test(node.modifier ?? '')) super.visitSelectModifier(node);
  }
}

function withStatementCache(file: Sqlite.Database): SqliteDatabase {
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 500,
    memoMethod: (text) => file.prepare(text),
  });
  return { prepare: (text) => statements.memo(text), close: () => file.close() };
}

export function openSqlite(path: string): Engine {
  const file = new Sqlite(path);
  file.pragma('journal_mode = WAL');
  // WAL mode alone does not sync each commit.
  file.pragma('synchronous = FULL');
  const config = { database: withStatementCache(file) };
  const stock = new SqliteDialect(config);
  const db = new Kysely<Schema>({
    dialect: {
      createDriver: () => new WriteLockingDriver(config),
      createQueryCompiler: () => new NoRowLockCompiler(),
      createAdapter: () => stock.createAdapter(),
      createIntrospector: (kysely) => stock.createIntrospector(kysely),
    },
  });
  return {
    db,
    transact: (work) => db.transaction().execute(work),
    // One process serves a file, and each transaction already locks all of it.
    lockSchema: async () => {},
    broadcast: async () => {},
    isOutage: ({ code }) => OUTAGE_CODE.test(code ?? ''),
    close: () => db.destroy(),
  };
}
