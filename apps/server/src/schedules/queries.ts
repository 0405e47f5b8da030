import type { PlannedSchedule } from '@smart-mattress/contract';
import type { Instant } from '@smart-mattress/domain';
import { sql } from 'kysely';

import { enqueue } from '../db/enqueue';
import type { Db, LinkColumns, ScheduleRow, Trx } from '../db/schema';
import type { LinkedMattress } from '../mattresses/mattress';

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

type StoredSchedule = Pick<ScheduleRow, 'item' | 'updatedAt'>;

/** Alarms first, each type by time. */
function toSortedSchedules(rows: StoredSchedule[]): SavedSchedule[] {
  return rows
    .map(({ item, updatedAt }): SavedSchedule => ({ item: JSON.parse(item), updatedAt }))
    .sort(
      ({ item: a }, { item: b }) =>
        compare(a.type, b.type) || compare(a.time, b.time) || compare(a.id, b.id),
    );
}

export async function listSchedules(db: Db, ownerId: string): Promise<SavedSchedule[]> {
  return toSortedSchedules(
    await db
      .selectFrom('schedules')
      .select(['item', 'updatedAt'])
      .where('ownerId', '=', ownerId)
      .execute(),
  );
}

/** What a schedule's sync state is worked out from. */
export type SyncColumns = Pick<
  LinkedMattress,
  'id' | 'timeZone' | 'awayFrom' | 'awayTo' | 'report'
>;

/** One statement, since this is the read that phones make most. */
export async function readSchedulesWithMattress(
  db: Db,
  ownerId: string,
): Promise<{ mattress: SyncColumns | undefined; all: SavedSchedule[] }> {
  const { rows } = await sql<SyncColumns & StoredSchedule>`
    select mattresses.id, "timeZone", "awayFrom", "awayTo", report, item, "updatedAt"
    from mattresses left join schedules using ("ownerId") where "ownerId" = ${ownerId}`.execute(db);
  return { mattress: rows[0], all: toSortedSchedules(rows.filter(({ item }) => item !== null)) };
}

export async function upsertSchedule(
  trx: Trx,
  ownerId: string,
  { item, updatedAt }: SavedSchedule,
): Promise<void> {
  await enqueue(
    trx,
    sql`insert into schedules ("ownerId", id, type, item, "updatedAt")
      values (${ownerId}, ${item.id}, ${item.type}, ${JSON.stringify(item)}, ${updatedAt})
      on conflict ("ownerId", id) do update
      set type = excluded.type, item = excluded.item, "updatedAt" = excluded."updatedAt"`,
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
