import type { Plan } from '@smart-mattress/contract';
import { DEFAULT_TIME_ZONE, toIso, type Instant } from '@smart-mattress/domain';

import { calendarAt } from '../calendar/calendar';
import type { Db, MattressRow } from '../db/schema';
import { digestOf } from '../hashing';
import { awayOf, isLinked } from '../mattresses/mattress';
import { formatPlanVersion } from '../mattresses/planVersion';
import { readLastPlanChange } from '../mattresses/timelineQueries';
import { itemsOf, listSchedules } from '../schedules/queries';

/** The version has a digest of the content, so two plans that differ never share one. */
export async function planOf(db: Db, mattress: MattressRow, now: Instant): Promise<Plan> {
  const { linkId, linkCount, settingsSavedAt } = mattress;
  const timeZone = mattress.timeZone ?? DEFAULT_TIME_ZONE;
  const [lastChange, saved] = await Promise.all([
    readLastPlanChange(db, linkId),
    isLinked(mattress) ? listSchedules(db, mattress.ownerId) : [],
  ]);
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
    version: formatPlanVersion({ linkId, linkCount, lastChange }, digest),
    settingsSavedAt: settingsSavedAt === null ? undefined : toIso(settingsSavedAt),
    ...content,
  };
}
