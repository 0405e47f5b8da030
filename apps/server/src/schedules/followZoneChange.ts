import { findRefusal, onceInNewZone, type Instant } from '@smart-mattress/domain';

import { calendarAt } from '../calendar/calendar';
import type { Trx } from '../db/schema';
import type { LinkedMattress } from '../mattresses/mattress';
import { itemsOf, listSchedules, upsertSchedule } from './queries';

/** Saves again each one-off that the move to `timeZone` would revive or leave in the past. */
export async function followZoneChange(
  trx: Trx,
  mattress: LinkedMattress,
  timeZone: string,
  now: Instant,
): Promise<void> {
  const before = calendarAt(mattress.timeZone, now).utcOffsets;
  const after = calendarAt(timeZone, now).utcOffsets;
  const items = itemsOf(await listSchedules(trx, mattress.ownerId));
  const moved = items.map((item) => onceInNewZone(item, before, after, now));
  for (const [index, item] of moved.entries()) {
    if (item === items[index] || (item.enabled && findRefusal(item, moved, after, now))) continue;
    const next = { ...item, revision: item.revision + 1 };
    await upsertSchedule(trx, mattress.ownerId, { item: next, updatedAt: now });
  }
}
