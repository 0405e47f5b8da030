import type { AskedRun, Instant, ScheduleType } from '@smart-mattress/domain';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';

import type { Db, EventRow, Schema, Trx } from '../db/schema';
import type { LinkedMattress } from '../mattresses/mattress';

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

/** With `replace`, an id that is already stored takes the new detail. Ids must be unique. */
export async function upsertEvents(trx: Trx, rows: EventRow[], replace: boolean): Promise<void> {
  await trx
    .insertInto('scheduleEvents')
    .values(rows)
    .onConflict((conflict) =>
      replace
        ? conflict.columns(['linkId', 'id']).doUpdateSet(({ ref }) => ({
            startedAt: ref('excluded.startedAt'),
            endedAt: ref('excluded.endedAt'),
            cause: ref('excluded.cause'),
            ending: ref('excluded.ending'),
            snoozes: ref('excluded.snoozes'),
          }))
        : conflict.doNothing(),
    )
    .execute();
}

/** What is stored of the runs with a set time in [from, to), on any of the member's links. */
export async function listStoredRuns(
  db: Db,
  ownerId: string,
  from: Instant,
  to: Instant,
): Promise<{ asked: AskedRun[]; events: EventRow[] }> {
  const linkIds = db.selectFrom('links').select('id').where('ownerId', '=', ownerId);
  const isInRange = (
    eb: ExpressionBuilder<Schema, 'askedRuns' | 'scheduleEvents'>,
  ): Expression<SqlBool> => eb('linkId', 'in', linkIds).and('at', '>=', from).and('at', '<', to);
  return {
    asked: await db
      .selectFrom('askedRuns')
      .select(['scheduleId', 'type', 'label', 'at', 'delivery'])
      .where(isInRange)
      .execute(),
    events: await db.selectFrom('scheduleEvents').selectAll().where(isInRange).execute(),
  };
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
