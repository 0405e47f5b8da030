import type { Plan } from '@smart-mattress/contract';
import { DEFAULT_TIME_ZONE, toIso, type Instant } from '@smart-mattress/domain';

import { calendarAt } from '../calendar/calendar';
import { digestOf } from '../hashing';
import { awayOf } from '../mattresses/mattress';
import { formatPlanVersion } from '../mattresses/planVersion';
import { itemsOf } from '../schedules/queries';
import type { SyncSource } from './queries';

/** The version has a digest of the content, so two plans that differ never share one. */
export function planOf({ mattress, saved, lastChange }: SyncSource, now: Instant): Plan {
  const { linkId, linkCount, settingsSavedAt } = mattress;
  const timeZone = mattress.timeZone ?? DEFAULT_TIME_ZONE;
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
