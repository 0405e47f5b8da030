import { existsSync, writeFileSync } from 'node:fs';

import Sqlite from 'better-sqlite3';
import { CompiledQuery, Kysely, SqliteDialect, SqliteDriver, SqliteQueryCompiler } from 'kysely';
import type { DatabaseConnection, SqliteDatabase } from 'kysely';
import { LRUCache } from 'lru-cache';

import type { Engine } from './engine';
import { groupCommits } from './groupCommits';
import type { Schema } from './schema';

const OUTAGE_CODE = /^SQLITE_(FULL|IOERR|BUSY|LOCKED|CANTOPEN|READONLY|NOMEM)/;

class FileDriver extends SqliteDriver {
  constructor(private readonly file: Sqlite.Database) {
    super({ database: withStatementCache(file) });
  }

  /** A plain BEGIN fails with SQLITE_BUSY when it later turns into a write. */
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }

  /** On a full disk SQLite has rolled back already, and a second try would hide the cause. */
  override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
    if (this.file.inTransaction) await super.rollbackTransaction(connection);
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
  // It holds sleep data, so a new file is private. SQLite gives its journal the same mode.
  if (path !== ':memory:' && !existsSync(path)) writeFileSync(path, '', { flag: 'a', mode: 0o600 });
  const file = new Sqlite(path);
  file.pragma('journal_mode = WAL');
  // WAL mode alone does not sync each commit.
  file.pragma('synchronous = FULL');
  // In pages. Each checkpoint takes two more syncs, and copies the busy pages again.
  file.pragma('wal_autocheckpoint = 4000');
  // Savepoints keep their undo pages in a temporary store.
  file.pragma('temp_store = MEMORY');
  const stock = new SqliteDialect({ database: file });
  const db = new Kysely<Schema>({
    dialect: {
      createDriver: () => new FileDriver(file),
      createQueryCompiler: () => new NoRowLockCompiler(),
      createAdapter: () => stock.createAdapter(),
      createIntrospector: (kysely) => stock.createIntrospector(kysely),
    },
  });
  const transact = groupCommits(db, file);
  return {
    db,
    transact,
    // There is one connection, so no write can start while it is held.
    readSnapshot: (read) => db.connection().execute(read),
    // One process serves a file, and each transaction already locks all of it.
    changeSchema: transact,
    broadcast: () => {},
    isOutage: ({ code }) => OUTAGE_CODE.test(code ?? ''),
    close: () => db.destroy(),
  };
}
