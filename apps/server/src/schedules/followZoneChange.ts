import { adaptToZone, findZoneRefusal, toIso, type Instant } from '@smart-mattress/domain';

import { calendarAt } from '../calendar/calendar';
import type { Trx } from '../db/schema';
import type { LinkedMattress } from '../mattresses/mattress';
import { itemsOf, listSchedules, upsertSchedule } from './queries';
import { toZoneError } from './refusalErrors';

/** Saves again each schedule whose dates the new zone affects. Throws if a run would be lost. */
export async function followZoneChange(
  trx: Trx,
  mattress: LinkedMattress,
  timeZone: string,
  now: Instant,
): Promise<void> {
  const before = calendarAt(mattress.timeZone, now).utcOffsets;
  const change = { before, after: calendarAt(timeZone, now).utcOffsets, now };
  const items = itemsOf(await listSchedules(trx, mattress.ownerId));
  const adapted = items.map((item) => adaptToZone(item, change));
  const refusal = findZoneRefusal(adapted, change);
  if (refusal) throw toZoneError(refusal, timeZone);
  for (const changed of adapted.filter((item) => !items.includes(item))) {
    const item = { ...changed, revision: changed.revision + 1, activeFrom: toIso(now) };
    await upsertSchedule(trx, mattress.ownerId, { item, updatedAt: now });
  }
}
