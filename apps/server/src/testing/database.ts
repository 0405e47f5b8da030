import { randomBytes } from 'node:crypto';

import { PostgresAdapter, sql } from 'kysely';
import pg from 'pg';

import type { Db } from '../db/schema';
import { openStore } from '../db/store';

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function runOnPostgres(statement: string) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  return client.query(statement).finally(() => client.end());
}

/** Over the whole cluster's life. Only a transaction that writes is given a number. */
export async function countWriteTransactions() {
  const { rows } = await runOnPostgres('select pg_snapshot_xmax(pg_current_snapshot()) as next');
  return Number(rows[0].next);
}

/** The cluster's processes, but for the one that answers this. */
export async function listPostgresPids(): Promise<number[]> {
  const others = 'select pid from pg_stat_activity where pid <> pg_backend_pid()';
  return (await runOnPostgres(others)).rows.map(({ pid }) => pid);
}

/** An empty database: a schema of its own under TEST_DATABASE_URL, or else `fallback`. */
export async function createTestDatabase(fallback = ':memory:') {
  if (!POSTGRES_URL) return { database: fallback, drop: async () => {} };
  const schema = `test_${randomBytes(8).toString('hex')}`;
  await runOnPostgres(`create schema ${schema}`);
  const url = new URL(POSTGRES_URL);
  url.searchParams.set('options', `-c search_path=${schema}`);
  url.searchParams.set('application_name', schema);
  return {
    database: url.href,
    drop: async () => void (await runOnPostgres(`drop schema ${schema} cascade`)),
  };
}

async function listTables(db: Db) {
  const query =
    db.getExecutor().adapter instanceof PostgresAdapter
      ? sql<any>`select tablename as name from pg_tables where schemaname = current_schema()`
      : sql<any>`select name from sqlite_schema where type = 'table' and name not like 'sqlite%'`;
  return (await query.execute(db)).rows.map(({ name }) => name);
}

/** The rows of the given tables, or of all, the same from either kind of database. */
export async function dumpOf(db: Db, tables?: string[]) {
  const dump: Record<string, string[]> = {};
  for (const table of tables ?? (await listTables(db))) {
    const rows = await db.selectFrom(table).selectAll().execute();
    dump[table] = rows
      .map((row) =>
        Object.values(row)
          .map((value) =>
            Buffer.isBuffer(value) ? value.toString('base64') : JSON.stringify(value),
          )
          .join(),
      )
      .sort();
  }
  return dump;
}

/** Looks into a database through a connection of its own. */
export async function inspect<T>(database: string, look: (db: Db) => Promise<T>) {
  const store = await openStore(database);
  return look(store.db).finally(store.close);
}
