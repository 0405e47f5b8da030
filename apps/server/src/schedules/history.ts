import type { ScheduleEvent, ScheduleHistory } from '@smart-mattress/contract';
import { RING_MS, startOf, toIso, type Instant, type ScheduleType } from '@smart-mattress/domain';

import type { Context } from '../context';
import type { Trx } from '../db/schema';
import { requireLinked, type LinkedMattress } from '../mattresses/mattress';
import { findMattress } from '../mattresses/queries';

const SHOWN_EVENTS = 100;
/** Over a year at ten a day. Beyond it the oldest go, so that a controller cannot fill the disk. */
const KEPT_EVENTS = 5000;
const TYPE_OF_KIND = { rang: 'alarm', warmed: 'heater', missed: null } as const;

/** The types of those ids that are, or were, schedules of this link. */
async function typesOf(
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

async function dropOldest(trx: Trx, linkId: string): Promise<void> {
  const surplus = trx
    .selectFrom('scheduleEvents')
    .select('id')
    .where('linkId', '=', linkId)
    .orderBy('at', 'desc')
    .limit(KEPT_EVENTS)
    .offset(KEPT_EVENTS);
  await trx
    .deleteFrom('scheduleEvents')
    .where('linkId', '=', linkId)
    .where('id', 'in', surplus)
    .execute();
}

/** Stores each id once, and nothing about an earlier link's schedules. True if any was new. */
export async function storeEvents(
  trx: Trx,
  mattress: LinkedMattress,
  events: ScheduleEvent[],
  now: Instant,
): Promise<boolean> {
  if (events.length === 0) return false;
  const { linkId } = mattress;
  const types = await typesOf(trx, mattress, [...new Set(events.map((event) => event.scheduleId))]);
  const rows = events.flatMap(({ id, scheduleId, kind, at }) => {
    const type = types.get(scheduleId);
    if (!type) return [];
    const row = {
      linkId,
      id,
      scheduleId,
      kind,
      type: TYPE_OF_KIND[kind] ?? type,
      at: Date.parse(at),
    };
    // A controller with its clock ahead reports before it hears the time, and then runs these again.
    const earlyBy = startOf(row.type, row.at) - now;
    return earlyBy > (kind === 'missed' ? 0 : RING_MS) ? [] : row;
  });
  if (rows.length === 0) return false;
  const { numInsertedOrUpdatedRows } = await trx
    .insertInto('scheduleEvents')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  if (!numInsertedOrUpdatedRows) return false;
  await dropOldest(trx, linkId);
  return true;
}

export async function getHistory({ db }: Context, ownerId: string): Promise<ScheduleHistory> {
  const { linkId } = requireLinked(await findMattress(db, 'ownerId', ownerId));
  const rows = await db
    .selectFrom('scheduleEvents')
    .select(['id', 'scheduleId', 'type', 'kind', 'at'])
    .where('linkId', '=', linkId)
    .orderBy('at', 'desc')
    .orderBy('type')
    .limit(SHOWN_EVENTS)
    .execute();
  return { events: rows.map((row) => ({ ...row, at: toIso(row.at) })) };
}
