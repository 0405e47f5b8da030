import { sql } from 'kysely';
import type { Compilable, CompiledQuery, QueryResult, RawBuilder } from 'kysely';

import type { Db, Trx } from './schema';

/** Stands in a statement for the value of this name, which each run supplies. */
export type Slots<Values> = <Name extends keyof Values>(name: Name) => RawBuilder<Values[Name]>;

export interface Prepared<Values, Row> {
  /** On PostgreSQL, reads that are started together run in order and take one round trip. */
  read(db: Db, values: Values): Promise<Row[]>;
  /** On PostgreSQL it takes no round trip: if it fails, a later read or the commit throws. */
  enqueue(trx: Trx, values: Values): Promise<void>;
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

  function send(db: Db, values: Values): Promise<EarlyResult<Row>> {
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
    return db.executeQuery(query);
  }

  return {
    read: (db, values) => send(db, values).then(({ rows, rowsToCome }) => rowsToCome ?? rows),
    enqueue: async (trx, values) => void (await send(trx, values)),
  };
}
