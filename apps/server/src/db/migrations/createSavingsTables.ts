import type { Kysely } from 'kysely';

import { createTable } from './createTable';

export async function createSavingsTables(db: Kysely<unknown>): Promise<void> {
  await createTable(db, 'wishes', {
    columns: { ownerId: 'text', id: 'text', name: 'text', points: 'integer', fromDate: 'text' },
    key: ['ownerId', 'id'],
    references: { ownerId: 'accounts' },
  });
  await createTable(db, 'markedAwayRanges', {
    columns: { ownerId: 'text', fromDate: 'text', toDate: 'text' },
    key: ['ownerId', 'fromDate'],
    references: { ownerId: 'accounts' },
  });
}
