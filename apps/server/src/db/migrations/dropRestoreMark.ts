import type { Kysely } from 'kysely';

export function dropRestoreMark(db: Kysely<unknown>): Promise<void> {
  return db.schema.alterTable('mattresses').dropColumn('isRestored').execute();
}
