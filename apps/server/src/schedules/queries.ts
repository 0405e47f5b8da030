import type { PlannedSchedule } from '@smart-mattress/contract';
import type { Instant } from '@smart-mattress/domain';

import { enqueue } from '../db/enqueue';
import type { Db, LinkColumns, Trx } from '../db/schema';

export interface SavedSchedule {
  item: PlannedSchedule;
  updatedAt: Instant;
}

export function itemsOf(saved: SavedSchedule[]): PlannedSchedule[] {
  return saved.map(({ item }) => item);
}

type Link = Pick<LinkColumns, 'ownerId' | 'linkId'>;

function compare(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

/** Alarms first, each type by time. */
export async function listSchedules(db: Db, ownerId: string): Promise<SavedSchedule[]> {
  const rows = await db
    .selectFrom('schedules')
    .select(['item', 'updatedAt'])
    .where('ownerId', '=', ownerId)
    .execute();
  return rows
    .map(({ item, updatedAt }): SavedSchedule => ({ item: JSON.parse(item), updatedAt }))
    .sort(
      ({ item: a }, { item: b }) =>
        compare(a.type, b.type) || compare(a.time, b.time) || compare(a.id, b.id),
    );
}

export async function upsertSchedule(
  trx: Trx,
  ownerId: string,
  { item, updatedAt }: SavedSchedule,
): Promise<void> {
  const columns = { type: item.type, item: JSON.stringify(item), updatedAt };
  await enqueue(
    trx,
    trx
      .insertInto('schedules')
      .values({ ownerId, id: item.id, ...columns })
      .onConflict((conflict) => conflict.columns(['ownerId', 'id']).doUpdateSet(columns)),
  );
}

export async function undeleteId(trx: Trx, ownerId: string, id: string): Promise<void> {
  await trx
    .deleteFrom('deletedSchedules')
    .where((eb) => eb.and({ ownerId, id }))
    .execute();
}

export async function isDeleted(db: Db, ownerId: string, id: string): Promise<boolean> {
  const row = await db
    .selectFrom('deletedSchedules')
    .select('id')
    .where('ownerId', '=', ownerId)
    .where('id', '=', id)
    .executeTakeFirst();
  return row !== undefined;
}

/** Deletes the schedule and keeps its id from ever being used again. */
export async function deleteForGood(
  trx: Trx,
  { ownerId, linkId }: Link,
  id: string,
): Promise<void> {
  const deleted = await trx
    .deleteFrom('schedules')
    .where('ownerId', '=', ownerId)
    .where('id', '=', id)
    .returning('type')
    .executeTakeFirst();
  await trx
    .deleteFrom('scheduleEdits')
    .where('ownerId', '=', ownerId)
    .where('scheduleId', '=', id)
    .execute();
  await trx
    .insertInto('deletedSchedules')
    .values({ ownerId, id, linkId, type: deleted?.type ?? null })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteAllSchedules(trx: Trx, link: Link): Promise<void> {
  for (const { item } of await listSchedules(trx, link.ownerId))
    await deleteForGood(trx, link, item.id);
}

/** False when this edit has been applied before. */
export async function insertEditId(
  trx: Trx,
  ownerId: string,
  scheduleId: string,
  editId: string,
): Promise<boolean> {
  const inserted = await trx
    .insertInto('scheduleEdits')
    .values({ ownerId, scheduleId, editId })
    .onConflict((conflict) => conflict.doNothing())
    .returning('editId')
    .execute();
  return inserted.length > 0;
}
