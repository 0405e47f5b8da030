import { sql, type Compilable, type CompiledQuery } from 'kysely';

import type { Db } from './schema';

const marks = new WeakMap<Db, string>();

/** How its dialect marks a parameter, `?` or `$1`, which tells SQLite from PostgreSQL. */
function markOf(db: Db): string {
  if (!marks.has(db)) marks.set(db, sql`${0}`.compile(db).sql);
  return marks.get(db)!;
}

/**
 * For the few queries on every request's path, where building the SQL costs more than running it.
 * `build` is called once per dialect, with placeholders: it may only pass its arguments on as
 * values, never look at them.
 */
export function prepared<Args extends unknown[], Row>(
  build: (db: Db, ...args: Args) => Compilable<Row>,
): (db: Db, ...args: Args) => Promise<Row[]> {
  const plans = new Map<string, { query: CompiledQuery<Row>; slots: number[] }>();
  return async (db, ...args) => {
    const mark = markOf(db);
    if (!plans.has(mark)) {
      const placeholders: unknown[] = args.map((_, index) => `\0${index}`);
      const query = build(db, ...(placeholders as Args)).compile();
      plans.set(mark, {
        query,
        slots: query.parameters.map((value) => placeholders.indexOf(value)),
      });
    }
    const {
      query: { query, queryId, sql: text, parameters: constants },
      slots,
    } = plans.get(mark)!;
    const parameters = slots.map((slot, index) => (slot < 0 ? constants[index] : args[slot]));
    return (await db.executeQuery<Row>({ query, queryId, sql: text, parameters })).rows;
  };
}
