import type { ScheduleEvent, ScheduleHistory } from '@smart-mattress/contract';
import { RING_MS, startOf, toIso, type Instant } from '@smart-mattress/domain';

import type { Context } from '../context';
import type { Trx } from '../db/schema';
import { requireLinked, type LinkedMattress } from '../mattresses/mattress';
import { findMattress } from '../mattresses/queries';
import { deleteOldestEvents, insertEvents, listEvents, listScheduleTypes } from './queries';

const SHOWN_EVENTS = 100;
/** Over a year at ten a day. Beyond it the oldest go, so that a controller cannot fill the disk. */
const KEPT_EVENTS = 5000;
const TYPE_OF_KIND = { rang: 'alarm', warmed: 'heater', missed: null } as const;

/** Stores each id once, and nothing about an earlier link's schedules. True if any was new. */
export async function storeEvents(
  trx: Trx,
  mattress: LinkedMattress,
  events: ScheduleEvent[],
  now: Instant,
): Promise<boolean> {
  if (events.length === 0) return false;
  const { linkId } = mattress;
  const types = await listScheduleTypes(trx, mattress, [
    ...new Set(events.map((event) => event.scheduleId)),
  ]);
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
  if (rows.length === 0 || !(await insertEvents(trx, rows))) return false;
  await deleteOldestEvents(trx, linkId, KEPT_EVENTS);
  return true;
}

export async function getHistory({ db }: Context, ownerId: string): Promise<ScheduleHistory> {
  const { linkId } = requireLinked(await findMattress(db, 'ownerId', ownerId));
  const rows = await listEvents(db, linkId, SHOWN_EVENTS);
  return { events: rows.map((row) => ({ ...row, at: toIso(row.at) })) };
}
