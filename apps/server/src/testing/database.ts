import { randomBytes } from 'node:crypto';

import pg from 'pg';

import type { Db } from '../db/schema';

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function runOnPostgres(statement: string) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database: a schema of its own under TEST_DATABASE_URL, or else `fallback`. */
export async function createTestDatabase(fallback = ':memory:') {
  if (!POSTGRES_URL) return { database: fallback, drop: async () => {} };
  const schema = `test_${randomBytes(8).toString('hex')}`;
  await runOnPostgres(`create schema ${schema}`);
  const url = new URL(POSTGRES_URL);
  url.searchParams.set('options', `-c search_path=${schema}`);
  url.searchParams.set('application_name', schema);
  return { database: url.href, drop: () => runOnPostgres(`drop schema ${schema} cascade`) };
}

/** Every row of every table, in an order that does not depend on the database. */
export async function dumpOf(db: Db, tables: string[]) {
  const dump: Record<string, string[]> = {};
  for (const table of tables) {
    const rows = await db
      .selectFrom(table as any)
      .selectAll()
      .execute();
    dump[table] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return dump;
}
