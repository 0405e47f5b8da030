import { sql, type Kysely } from 'kysely';

import { createTable } from './createTable';

const COLUMNS = 'account device schedules history sessions savings comments notifications';

/** The versions are carried over, so that the phones' cursors stay true. */
export async function makeTopicsRows(db: Kysely<unknown>): Promise<void> {
  await createTable(db, 'topics', {
    columns: { ownerId: 'text', topic: 'text', version: 'bigint' },
    key: ['ownerId', 'topic'],
    references: { ownerId: 'accounts' },
  });
  for (const topic of COLUMNS.split(' ')) {
    await sql`insert into topics select "ownerId", ${sql.lit(topic)}, ${sql.id(topic)}
      from "topicVersions"`.execute(db);
  }
  await db.schema.dropTable('topicVersions').execute();
}
