import type { Kysely } from 'kysely';

import { createTable } from './createTable';

interface Tables {
  mattresses: Record<'lastSeenAt' | 'askedRunsUntil', number | null>;
  scheduleEvents: Record<'linkId' | 'scheduleId' | 'type' | 'at', unknown>;
  askedRuns: Tables['scheduleEvents'] & { delivery: string };
}

export async function addRunHistory(db: Kysely<unknown>): Promise<void> {
  const newColumns = [
    ['mattresses', 'settingsSavedAt', 'bigint'],
    ['mattresses', 'askedRunsUntil', 'bigint'],
    ['scheduleEvents', 'label', 'text'],
    ['scheduleEvents', 'startedAt', 'bigint'],
    ['scheduleEvents', 'endedAt', 'bigint'],
    ['scheduleEvents', 'cause', 'text'],
    ['scheduleEvents', 'ending', 'text'],
  ] as const;
  for (const [table, column, type] of newColumns) {
    await db.schema.alterTable(table).addColumn(column, type).execute();
  }
  await db.schema
    .alterTable('scheduleEvents')
    .addColumn('snoozes', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
  await createTable(db, 'askedRuns', {
    columns: {
      linkId: 'text',
      at: 'bigint',
      type: 'text',
      scheduleId: 'text',
      label: 'text?',
      delivery: 'text',
    },
    key: ['linkId', 'at', 'type'],
    references: { linkId: 'links' },
  });

  // Earlier settings were not kept, so up to the last contact the reported runs are the asked ones.
  const tables = db as Kysely<Tables>;
  await tables
    .updateTable('mattresses')
    .set((eb) => ({ askedRunsUntil: eb.ref('lastSeenAt') }))
    .execute();
  await tables
    .insertInto('askedRuns')
    .columns(['linkId', 'at', 'type', 'scheduleId', 'delivery'])
    .expression(
      tables
        .selectFrom('scheduleEvents')
        .select(['linkId', 'at', 'type'])
        .select((eb) => [
          eb.fn.min('scheduleId').as('scheduleId'),
          eb.val('unreported').as('delivery'),
        ])
        .groupBy(['linkId', 'at', 'type']),
    )
    .execute();
}
