import type { Instant } from '@smart-mattress/domain';

import { prepared } from '../db/prepared';
import type { Db, MattressRow, Trx } from '../db/schema';

const selectId = prepared((db, secretHash: string) =>
  db.selectFrom('mattresses').select('id').where('secretHash', '=', secretHash),
);

type Select = (db: Db, value: string) => Promise<MattressRow[]>;

function selectsBy(column: 'id' | 'serial' | 'ownerId'): { plain: Select; locking: Select } {
  return {
    plain: prepared((db, value: string) =>
      db.selectFrom('mattresses').selectAll().where(column, '=', value),
    ),
    locking: prepared((db, value: string) =>
      db.selectFrom('mattresses').selectAll().where(column, '=', value).forUpdate(),
    ),
  };
}

const SELECTS = { id: selectsBy('id'), serial: selectsBy('serial'), ownerId: selectsBy('ownerId') };

export async function findMattressId(db: Db, secretHash: string): Promise<string | undefined> {
  return (await selectId(db, secretHash))[0]?.id;
}

export async function findMattress(
  db: Db,
  by: keyof typeof SELECTS,
  value: string,
): Promise<MattressRow | undefined> {
  return (await SELECTS[by].plain(db, value))[0];
}

/** Makes every other change to this mattress, its schedules and its commands wait for `trx`. */
export async function lockMattress(
  trx: Trx,
  by: keyof typeof SELECTS,
  value: string,
): Promise<MattressRow | undefined> {
  return (await SELECTS[by].locking(trx, value))[0];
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

/** Gives no row if the mattress has changed meanwhile, or a later call has been stored. */
export const markSeen = prepared(
  (db, id: string, state: string, report: string, seq: number, lastSeenAt: Instant) =>
    db
      .updateTable('mattresses')
      .set({ seq, lastSeenAt })
      .where('id', '=', id)
      .where('state', '=', state)
      .where('report', '=', report)
      .where('seq', '<=', seq)
      .returning('id'),
);
