import type { Kysely } from 'kysely';

import { createTable } from './createTable';

const references = { ownerId: 'accounts' };
const night = { ownerId: 'text', nightOf: 'text' } as const;
const session = { sessionId: 'text', sessionDigest: 'text' } as const;

export async function createCoachTables(db: Kysely<unknown>): Promise<void> {
  await createTable(db, 'checkIns', {
    columns: { ownerId: 'text', date: 'text', rating: 'integer' },
    key: ['ownerId', 'date'],
    references,
  });
  await createTable(db, 'commentJobs', {
    columns: {
      ...night,
      ...session,
      readyAt: 'bigint',
      dueAt: 'bigint',
      attempts: 'integer',
      claim: 'text?',
    },
    key: ['ownerId', 'nightOf'],
    indexes: [['dueAt', 'nightOf']],
    references,
  });
  await createTable(db, 'comments', {
    columns: {
      ...night,
      ...session,
      text: 'text',
      summary: 'text',
      tone: 'text',
      locale: 'text',
      source: 'text',
      topics: 'text',
      createdAt: 'bigint',
    },
    key: ['ownerId', 'nightOf'],
    references,
  });
  await createTable(db, 'notifiedNights', {
    columns: night,
    key: ['ownerId', 'nightOf'],
    references,
  });
  // The cascade removes a push token however its sign-in ends.
  await db.schema
    .createTable('pushTokens')
    .addColumn('signInHash', 'text', (column) =>
      column.notNull().primaryKey().references('tokens.hash').onDelete('cascade'),
    )
    .addColumn('ownerId', 'text', (column) => column.notNull().references('accounts.id'))
    .addColumn('token', 'text', (column) => column.notNull())
    .addColumn('platform', 'text', (column) => column.notNull())
    .addColumn('waitingNight', 'text')
    .addColumn('waitingUntil', 'bigint')
    .execute();
  await db.schema.createIndex('pushTokens_ownerId').on('pushTokens').column('ownerId').execute();
}
