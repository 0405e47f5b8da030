import type { HeldPlan, Plan } from '@smart-mattress/contract';
import { DEFAULT_TIME_ZONE, toIso, type Instant } from '@smart-mattress/domain';

import { calendarAt } from '../calendar/calendar';
import type { Db, MattressRow } from '../db/schema';
import { digestOf } from '../hashing';
import { awayOf, isLinked } from '../mattresses/mattress';
import { itemsOf, listSchedules } from '../schedules/queries';

/** The version is a digest of the content, so it is right even after a restore from backup. */
export async function planOf(db: Db, mattress: MattressRow, now: Instant): Promise<Plan> {
  const { linkId, settingsSavedAt } = mattress;
  const timeZone = mattress.timeZone ?? DEFAULT_TIME_ZONE;
  const saved = isLinked(mattress) ? await listSchedules(db, mattress.ownerId) : [];
  const content = {
    linkId,
    timeZone,
    away: awayOf(mattress),
    schedules: itemsOf(saved),
    ...calendarAt(timeZone, now),
  };
  // Older firmware drops the fields that it does not know, so an update must bring the plan again.
  const digest = digestOf([content, mattress.firmware]);
  return {
    version: `${linkId ?? 'unlinked'}:${digest}`,
    settingsSavedAt: settingsSavedAt === null ? undefined : toIso(settingsSavedAt),
    ...content,
  };
}

export function isPlanOfLink(held: HeldPlan | null, linkId: string | null): held is HeldPlan {
  return held !== null && linkId !== null && held.version.startsWith(`${linkId}:`);
}
