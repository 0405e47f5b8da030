import { copyFileSync } from 'node:fs';

import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

import { MIGRATIONS } from '../db/migrations';
import { copyTables } from '../db/moveToPostgres';
import { isPostgresUrl } from '../db/store';

/** Leaves `database`, of either kind, as the release that wrote the SQLite `fixture` had it. */
export async function loadStoredFormat(fixture: string, database: string) {
  if (!isPostgresUrl(database)) return copyFileSync(fixture, database);
  const file = new Sqlite(fixture, { readonly: true });
  const pool = new pg.Pool({ connectionString: database });
  const db = new Kysely<any>({ dialect: new PostgresDialect({ pool }) });
  try {
    await pool.query('create table migrations (name text primary key)');
    const applied = file.prepare('select name from migrations').pluck().all();
    for (const name of Object.keys(MIGRATIONS).filter((each) => applied.includes(each))) {
      await MIGRATIONS[name]!(db);
      await db.insertInto('migrations').values({ name }).execute();
    }
    await copyTables(file, db);
  } finally {
    file.close();
    await db.destroy();
  }
}
