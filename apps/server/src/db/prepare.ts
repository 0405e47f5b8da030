import { sql } from 'kysely';
import type { Compilable, CompiledQuery, QueryResult, RawBuilder } from 'kysely';

import type { Db } from './schema';

/** Stands in a statement for the value of this name, which each run supplies. */
export type Slots<Values> = <Name extends keyof Values>(name: Name) => RawBuilder<Values[Name]>;

export interface Prepared<Values, Row> {
  /** On PostgreSQL, statements that are started together run in order and take one round trip. */
  run(db: Db, values: Values): Promise<Row[]>;
}

/** A driver may answer such a query before the database has, and give the rows as a promise. */
export interface PreparedQuery<Row = unknown> extends CompiledQuery<Row> {
  isPrepared?: true;
}

export interface EarlyResult<Row> extends QueryResult<Row> {
  rowsToCome?: Promise<Row[]>;
}

class Slot<Values> {
  constructor(readonly name: keyof Values) {}
}

const dialects = new WeakMap<Db, string>();

/** Kysely does not name its dialect, but each of ours writes a parameter in its own way. */
function dialectOf(db: Db): string {
  if (!dialects.has(db)) dialects.set(db, sql.val(0).compile(db).sql);
  return dialects.get(db)!;
}

/** For a frequent statement: it is built once, since building takes about as long as running it. */
export function prepare<Values, Row>(
  build: (db: Db, slot: Slots<Values>) => Compilable<Row>,
): Prepared<Values, Row> {
  const compiled: Record<string, CompiledQuery<Row>> = {};
  const slot: Slots<Values> = (name) => sql.val(new Slot<Values>(name)).$castTo();

  async function run(db: Db, values: Values): Promise<Row[]> {
    const template = (compiled[dialectOf(db)] ??= build(db, slot).compile());
    const query: PreparedQuery<Row> = {
      sql: template.sql,
      query: template.query,
      queryId: template.queryId,
      parameters: template.parameters.map((value) =>
        value instanceof Slot ? values[value.name as keyof Values] : value,
      ),
      isPrepared: true,
    };
    const { rows, rowsToCome }: EarlyResult<Row> = await db.executeQuery(query);
    return rowsToCome ?? rows;
  }

  return { run };
}
