import { sql, type Kysely } from 'kysely';

import { createTable } from './createTable';

export async function addOperationsTables(db: Kysely<unknown>): Promise<void> {
  const counters = [
    ['mattresses', 'linkCount'],
    ['mattresses', 'uploadCount'],
    ['mattresses', 'isRestored'],
    ['links', 'isReleased'],
  ] as const;
  for (const [table, name] of counters) {
    await db.schema
      .alterTable(table)
      .addColumn(name, 'integer', (column) => column.notNull().defaultTo(0))
      .execute();
  }
  await sql`update mattresses
    set "linkCount" = (select count(*) from links where "mattressId" = mattresses.id)`.execute(db);

  await db.schema
    .alterTable('knownAddresses')
    .addColumn('accountId', 'text', (column) => column.references('accounts.id'))
    .execute();
  await db.schema
    .createIndex('knownAddresses_accountId')
    .on('knownAddresses')
    .column('accountId')
    .execute();
  await db.schema
    .createIndex('deletedSchedules_linkId')
    .on('deletedSchedules')
    .column('linkId')
    .execute();

  await createTable(db, 'planChanges', {
    columns: { linkId: 'text', seq: 'integer', at: 'bigint', change: 'text' },
    key: ['linkId', 'seq', 'at'],
    references: { linkId: 'links' },
  });
  await createTable(db, 'offlineSpells', {
    columns: { linkId: 'text', since: 'bigint', until: 'bigint' },
    key: ['linkId', 'since'],
    references: { linkId: 'links' },
  });
  await createTable(db, 'writeChecks', { columns: { id: 'text', padding: 'bytea' }, key: ['id'] });
}
