import type { Compilable, CompiledQuery, DialectAdapter } from 'kysely';

import type { Db } from './schema';

/**
 * For the few queries on every request's path, where building the SQL costs more than running it.
 * `build` is called once per database, with placeholders: it may only pass its arguments on as
 * values, never look at them.
 */
export function prepared<Args extends unknown[], Row>(
  build: (db: Db, ...args: Args) => Compilable<Row>,
): (db: Db, ...args: Args) => Promise<Row[]> {
  const plans = new WeakMap<DialectAdapter, { query: CompiledQuery<Row>; slots: number[] }>();
  return async (db, ...args) => {
    const { adapter } = db.getExecutor();
    if (!plans.has(adapter)) {
      const placeholders: unknown[] = args.map((_, index) => `\0${index}`);
      const query = build(db, ...(placeholders as Args)).compile();
      plans.set(adapter, {
        query,
        slots: query.parameters.map((value) => placeholders.indexOf(value)),
      });
    }
    const {
      query: { query, queryId, sql, parameters: constants },
      slots,
    } = plans.get(adapter)!;
    const parameters = slots.map((slot, index) => (slot < 0 ? constants[index] : args[slot]));
    return (await db.executeQuery<Row>({ query, queryId, sql, parameters })).rows;
  };
}
