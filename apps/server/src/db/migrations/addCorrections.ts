import type { Kysely } from 'kysely';

import { createTable } from './createTable';

/** Only adds, so that no stored night and no balance changes. */
export async function addCorrections(db: Kysely<unknown>): Promise<void> {
  await createTable(db, 'corrections', {
    columns: { ownerId: 'text', spanFrom: 'bigint', spanTo: 'bigint', correction: 'text' },
    key: ['ownerId', 'spanFrom'],
    references: { ownerId: 'accounts' },
  });
  const sessions = db.schema.alterTable('sessions');
  await sessions.addColumn('correction', 'text').execute();
  await sessions.addColumn('recorded', 'text').execute();
  await sessions
    .addColumn('missingOnsetMin', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
  await db.schema
    .alterTable('accounts')
    .addColumn('sleepGoalMin', 'integer', (column) => column.notNull().defaultTo(420))
    .execute();
}
