import type { ScheduleType } from '@smart-mattress/domain';

import type { Db, Schema, Trx } from '../db/schema';
import type { LinkedMattress } from '../mattresses/mattress';

type EventRow = Schema['scheduleEvents'];

/** The types of those ids that are, or were, schedules of this link. */
export async function listScheduleTypes(
  trx: Trx,
  { ownerId, linkId }: LinkedMattress,
  ids: string[],
): Promise<Map<string, ScheduleType | null>> {
  const rows = await trx
    .selectFrom('deletedSchedules')
    .select(['id', 'type'])
    .where('ownerId', '=', ownerId)
    .where('id', 'in', ids)
    .where('linkId', '=', linkId)
    .unionAll(trx.selectFrom('schedules').select(['id', 'type']).where('ownerId', '=', ownerId))
    .execute();
  return new Map(rows.map(({ id, type }) => [id, type]));
}

export async function deleteOldestEvents(trx: Trx, linkId: string, kept: number): Promise<void> {
  const surplus = trx
    .selectFrom('scheduleEvents')
    .select('id')
    .where('linkId', '=', linkId)
    .orderBy('at', 'desc')
    .limit(kept)
    .offset(kept);
  await trx
    .deleteFrom('scheduleEvents')
    .where('linkId', '=', linkId)
    .where('id', 'in', surplus)
    .execute();
}

/** True if any of them was new. */
export async function insertEvents(trx: Trx, rows: EventRow[]): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await trx
    .insertInto('scheduleEvents')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return Boolean(numInsertedOrUpdatedRows);
}

/** Newest first. */
export function listEvents(db: Db, linkId: string, limit: number): Promise<EventRow[]> {
  return db
    .selectFrom('scheduleEvents')
    .selectAll()
    .where('linkId', '=', linkId)
    .orderBy('at', 'desc')
    .orderBy('type')
    .limit(limit)
    .execute();
}
