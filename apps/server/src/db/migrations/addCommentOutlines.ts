import type { ColumnDefinitionBuilder, Kysely } from 'kysely';

const flag = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull().defaultTo(0);

/** Every stored comment keeps its words. */
export async function addCommentOutlines(db: Kysely<unknown>): Promise<void> {
  const comments = db.schema.alterTable('comments');
  await comments.dropColumn('topics').execute();
  await comments.addColumn('outlineDigest', 'text').execute();
  await comments.addColumn('needsCheck', 'integer', flag).execute();
  await db.schema.alterTable('commentJobs').addColumn('isQueued', 'integer', flag).execute();
}
