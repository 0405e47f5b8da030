import type { Db, MattressRow, Trx } from '../db/schema';

type UniqueColumn = 'id' | 'serial' | 'ownerId';

export async function findMattressId(db: Db, secretHash: string): Promise<string | undefined> {
  const row = await db
    .selectFrom('mattresses')
    .select('id')
    .where('secretHash', '=', secretHash)
    .executeTakeFirst();
  return row?.id;
}

export function findMattress(
  db: Db,
  by: UniqueColumn,
  value: string,
): Promise<MattressRow | undefined> {
  return db.selectFrom('mattresses').selectAll().where(by, '=', value).executeTakeFirst();
}

/** Makes every other change to this mattress, its schedules and its commands wait for `trx`. */
export function lockMattress(
  trx: Trx,
  by: UniqueColumn,
  value: string,
): Promise<MattressRow | undefined> {
  return trx
    .selectFrom('mattresses')
    .selectAll()
    .where(by, '=', value)
    .forUpdate()
    .executeTakeFirst();
}

/** False when the serial is taken. */
export async function insertMattress(trx: Trx, row: MattressRow): Promise<boolean> {
  const inserted = await trx
    .insertInto('mattresses')
    .values(row)
    .onConflict((conflict) => conflict.column('serial').doNothing())
    .returning('id')
    .execute();
  return inserted.length > 0;
}

export async function updateMattress(
  trx: Trx,
  id: string,
  changes: Partial<MattressRow>,
): Promise<void> {
  await trx.updateTable('mattresses').set(changes).where('id', '=', id).execute();
}
