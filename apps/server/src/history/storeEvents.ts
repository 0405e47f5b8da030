import type { ScheduleEvent, SyncRequest } from '@smart-mattress/contract';
import { DAY_MS, MINUTE_MS, RING_MS, startOf } from '@smart-mattress/domain';
import type { Instant, ScheduleType } from '@smart-mattress/domain';

import type { EventRow, Trx } from '../db/schema';
import type { LinkedMattress } from '../mattresses/mattress';
import { deleteOldestRuns } from '../schedules/askedRunQueries';
import { listScheduleTypes, upsertEvents } from './queries';

const TYPE_OF_KIND = { rang: 'alarm', warmed: 'heater', missed: null } as const;

function toRow(linkId: string, event: ScheduleEvent, scheduleType: ScheduleType): EventRow {
  const { id, scheduleId, kind, startedAt, endedAt } = event;
  const { label = null, cause = null, ending = null, snoozes = 0 } = event;
  return {
    linkId,
    id,
    scheduleId,
    kind,
    type: TYPE_OF_KIND[kind] ?? event.type ?? scheduleType,
    at: Date.parse(event.at),
    label,
    startedAt: startedAt ? Date.parse(startedAt) : null,
    endedAt: endedAt ? Date.parse(endedAt) : null,
    cause,
    ending,
    snoozes,
  };
}

/**
 * How far ahead of the server's clock a run may start and still be believed. Firmware that sends no
 * `type` may report before it has heard the time, and then runs the same occurrence again. Other
 * firmware has heard it, so it may be the server that is slow.
 */
function allowedLeadOf(
  { type, kind, scheduleId }: ScheduleEvent,
  held: SyncRequest['held'],
): number {
  if (type) return DAY_MS;
  if (kind === 'missed') return 0;
  const schedule = held?.schedules.find(({ id }) => id === scheduleId);
  return RING_MS + (schedule?.wakeWindowMin ?? 0) * MINUTE_MS;
}

/**
 * Stores each id once, and nothing about an earlier link's schedules. An overtaken call cannot
 * replace what a later one said of a run. False when there was nothing to store.
 */
export async function storeEvents(
  trx: Trx,
  mattress: LinkedMattress,
  { events, held }: SyncRequest,
  isOvertaken: boolean,
  now: Instant,
): Promise<boolean> {
  if (events.length === 0) return false;
  const scheduleIds = [...new Set(events.map((event) => event.scheduleId))];
  const types = await listScheduleTypes(trx, mattress, scheduleIds);
  const rows = new Map<string, EventRow>();
  for (const event of events) {
    const type = types.get(event.scheduleId);
    if (!type) continue;
    const row = toRow(mattress.linkId, event, type);
    if (startOf(row.type, row.at) - now <= allowedLeadOf(event, held)) rows.set(row.id, row);
  }
  if (rows.size === 0) return false;
  await upsertEvents(trx, [...rows.values()], !isOvertaken);
  await deleteOldestRuns(trx, 'scheduleEvents', mattress.linkId);
  return true;
}
