import type { Kysely } from 'kysely';

import type { Engine } from './engine';
import { MIGRATIONS } from './migrations';

/**
 * All in one transaction. Kysely's own migrator uses none on SQLite, where a crash would then
 * leave half a schema.
 */
export function migrate(engine: Engine): Promise<void> {
  return engine.changeSchema(async (trx) => {
    await trx.schema
      .createTable('migrations')
      .ifNotExists()
      .addColumn('name', 'text', (column) => column.primaryKey())
      .execute();
    const rows = await trx.selectFrom('migrations').select('name').execute();
    const applied = rows.map(({ name }) => name);
    const unknown = applied.find((name) => !Object.hasOwn(MIGRATIONS, name));
    if (unknown) {
      throw new Error(
        `it was written by a newer version (migration "${unknown}"); upgrade this server`,
      );
    }
    for (const [name, apply] of Object.entries(MIGRATIONS)) {
      if (applied.includes(name)) continue;
      await apply(trx as unknown as Kysely<unknown>);
      await trx.insertInto('migrations').values({ name }).execute();
    }
  });
}
