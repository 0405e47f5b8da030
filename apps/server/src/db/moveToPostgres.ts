import Sqlite from 'better-sqlite3';
import type { Kysely } from 'kysely';

import { openStore } from './store';

type Row = Record<string, unknown>;
type AnyDb = Kysely<Record<string, Row>>;

/** With 65,535 values to a statement, this leaves room for 130 columns. */
const ROWS_PER_INSERT = 500;

/** Read from the file itself, so that no table can be forgotten. Parents come first. */
function listTables(file: Sqlite.Database): string[] {
  const all = file
    .prepare<[], string>(
      `select name from sqlite_schema where type = 'table' and name not like 'sqlite%' and name not in ('migrations', 'writeChecks')`,
    )
    .pluck();
  const parentsOf = file
    .prepare<[string], string>('select "table" from pragma_foreign_key_list(?)')
    .pluck();
  const withParents = (table: string): string[] => [
    ...parentsOf
      .all(table)
      .filter((parent) => parent !== table)
      .flatMap(withParents),
    table,
  ];
  return [...new Set(all.all().flatMap(withParents))];
}

async function copyTable(file: Sqlite.Database, target: AnyDb, table: string): Promise<number> {
  if (await target.selectFrom(table).selectAll().limit(1).executeTakeFirst()) {
    throw new Error(`The PostgreSQL database is not empty: it has ${table}`);
  }
  const batch: Row[] = [];
  const flush = (): Promise<unknown> => target.insertInto(table).values(batch.splice(0)).execute();
  let count = 0;
  for (const row of file.prepare<[], Row>(`select * from "${table}"`).iterate()) {
    count++;
    if (batch.push(row) === ROWS_PER_INSERT) await flush();
  }
  if (batch.length > 0) await flush();
  return count;
}

export async function copyTables(file: Sqlite.Database, target: AnyDb): Promise<number> {
  let rows = 0;
  for (const table of listTables(file)) rows += await copyTable(file, target, table);
  return rows;
}

/** What a running server wrote after the copy would be lost, so the file must be ours alone. */
function openAlone(path: string): Sqlite.Database {
  const file = new Sqlite(path, { timeout: 0 });
  try {
    file.pragma('locking_mode = EXCLUSIVE');
    return file.exec('begin exclusive');
  } catch (error) {
    file.close();
    throw new Error(`${path} is in use. Stop the server first`, { cause: error });
  }
}

/** Copies every row into an empty database, all or nothing, and returns how many there were. */
export async function moveToPostgres(path: string, url: string): Promise<number> {
  // Opening brings both to the same schema.
  await (await openStore(path)).close();
  const target = await openStore(url);
  let file: Sqlite.Database | undefined;
  try {
    const source = (file = openAlone(path));
    return await target.write((trx) => copyTables(source, trx as unknown as AnyDb));
  } finally {
    file?.close();
    await target.close();
  }
}
