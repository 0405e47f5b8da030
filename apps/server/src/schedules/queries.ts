import type { PlannedSchedule } from '@smart-mattress/contract';
import type { Instant } from '@smart-mattress/domain';
import { sql, type RawBuilder } from 'kysely';

import { prepare, type Slots } from '../db/prepare';
import type { Db, LinkColumns, MattressRow, Schema, ScheduleRow, Trx } from '../db/schema';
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

/** One value, so that it can stand beside a mattress's columns without repeating them. */
function schedulesAsJson(ownerId: RawBuilder<unknown>): RawBuilder<string | null> {
  return sql`(select string_agg('{"item":' || item || ',"updatedAt":' || "updatedAt" || '}', ',')
    from schedules where schedules."ownerId" = ${ownerId})`;
}

export const SCHEDULES_OF_MATTRESS = schedulesAsJson(sql.ref('mattresses.ownerId')).as('schedules');

/** Alarms first, each type by time. */
export function parseSchedules(json: string | null): SavedSchedule[] {
  return (JSON.parse(`[${json ?? ''}]`) as SavedSchedule[]).sort(
    ({ item: a }, { item: b }) =>
      compare(a.type, b.type) || compare(a.time, b.time) || compare(a.id, b.id),
  );
}

type OfOwner = Pick<LinkColumns, 'ownerId'>;

const SCHEDULES = prepare((db, slot: Slots<OfOwner>) =>
  db.selectNoFrom(schedulesAsJson(slot('ownerId')).as('schedules')),
);

export async function listSchedules(db: Db, ownerId: string): Promise<SavedSchedule[]> {
  return parseSchedules((await SCHEDULES.run(db, { ownerId }))[0]!.schedules);
}

const PLAN_COLUMNS = [
  'id',
  'ownerId',
  'linkId',
  'timeZone',
  'awayFrom',
  'awayTo',
  'report',
  'askedRunsUntil',
  'lastSeenAt',
] as const;

/** What reading and saving a schedule need of its mattress. */
export type PlanColumns = Pick<LinkedMattress, (typeof PLAN_COLUMNS)[number]>;

interface SchedulesWithMattress {
  mattress: Pick<MattressRow, keyof PlanColumns> | undefined;
  all: SavedSchedule[];
}

const MATTRESS_WITH_SCHEDULES = prepare((db, slot: Slots<OfOwner>) =>
  db
    .selectFrom('mattresses')
    .select(PLAN_COLUMNS)
    .select(SCHEDULES_OF_MATTRESS)
    .where('ownerId', '=', slot('ownerId')),
);

/** One statement, since this is the read that phones make most. */
export async function readSchedulesWithMattress(
  db: Db,
  ownerId: string,
): Promise<SchedulesWithMattress> {
  const [mattress] = await MATTRESS_WITH_SCHEDULES.run(db, { ownerId });
  return { mattress, all: parseSchedules(mattress?.schedules ?? null) };
}

type Edit = Schema['scheduleEdits'];
type MaybeEdit = Omit<Edit, 'editId'> & { editId: string | null };

const LOCK_PLAN = prepare((db, slot: Slots<OfOwner>) =>
  db
    .selectFrom('mattresses')
    .select(PLAN_COLUMNS)
    .where('ownerId', '=', slot('ownerId'))
    .forUpdate(),
);

const SCHEDULES_WITH_EDIT = prepare((db, slot: Slots<MaybeEdit>) =>
  db.selectNoFrom([
    schedulesAsJson(slot('ownerId')).as('schedules'),
    db
      .selectFrom('scheduleEdits')
      .select('editId')
      .where('ownerId', '=', slot('ownerId'))
      .where('scheduleId', '=', slot('scheduleId'))
      .where('editId', '=', slot('editId').$notNull())
      .as('appliedId'),
  ]),
);

/** Locks the mattress as `lockMattress` does, and tells whether the edit has been applied before. */
export async function lockSchedules(
  trx: Trx,
  edit: MaybeEdit,
): Promise<SchedulesWithMattress & { isRepeat: boolean }> {
  // Two statements: one that waited for the lock would not see what its holder had saved.
  const [[mattress], [row]] = await Promise.all([
    LOCK_PLAN.run(trx, edit),
    SCHEDULES_WITH_EDIT.run(trx, edit),
  ]);
  return { mattress, all: parseSchedules(row!.schedules), isRepeat: row!.appliedId !== null };
}

const UPSERT_SCHEDULE = prepare((db, slot: Slots<ScheduleRow>) =>
  db
    .insertInto('schedules')
    .values({
      ownerId: slot('ownerId'),
      id: slot('id'),
      type: slot('type'),
      item: slot('item'),
      updatedAt: slot('updatedAt'),
    })
    .onConflict((conflict) =>
      conflict.columns(['ownerId', 'id']).doUpdateSet(({ ref }) => ({
        type: ref('excluded.type'),
        item: ref('excluded.item'),
        updatedAt: ref('excluded.updatedAt'),
      })),
    ),
);

export async function upsertSchedule(
  trx: Trx,
  ownerId: string,
  { item, updatedAt }: SavedSchedule,
): Promise<void> {
  const { id, type } = item;
  await UPSERT_SCHEDULE.run(trx, { ownerId, id, type, item: JSON.stringify(item), updatedAt });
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

const INSERT_EDIT = prepare((db, slot: Slots<Edit>) =>
  db
    .insertInto('scheduleEdits')
    .values({ ownerId: slot('ownerId'), scheduleId: slot('scheduleId'), editId: slot('editId') })
    .onConflict((conflict) => conflict.doNothing()),
);

export async function insertEditId(trx: Trx, edit: MaybeEdit): Promise<void> {
  if (edit.editId !== null) await INSERT_EDIT.run(trx, edit as Edit);
}
