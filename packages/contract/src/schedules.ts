import { SCHEDULE_TYPES, SYNC_STATES, TIME_OF_DAY_PATTERN } from '@smart-mattress/domain';
import { z } from 'zod';

import { awayRange } from './devices';
import { id, instant, level, localDate, revision, utcOffsets, plainText } from './primitives';

const MAX_SKIP_DATES = 400;
const scheduleType = z.enum(SCHEDULE_TYPES);

function sortedUnique<T>(values: T[]): T[] {
  return [...new Set(values)].sort();
}

const scheduleFields = z.object({
  type: scheduleType,
  time: z.string().regex(TIME_OF_DAY_PATTERN, 'must be HH:mm, 00:00 to 23:59'),
  days: z.array(z.int().min(0).max(6)).max(14).overwrite(sortedUnique),
  level,
  enabled: z.boolean(),
  onceOn: localDate.nullable().default(null),
  skipDates: z.array(localDate).max(MAX_SKIP_DATES).overwrite(sortedUnique).default([]),
  skipHolidays: z.boolean().default(false),
});

/** A schedule as it stands in a controller's plan. */
export const plannedSchedule = scheduleFields.extend({ id, revision });
export type PlannedSchedule = z.infer<typeof plannedSchedule>;

export const schedule = plannedSchedule.extend({
  deviceId: id,
  syncState: z.enum(SYNC_STATES),
  /** The controller's reason, while `syncState` is `error`. */
  syncError: z.string().nullable(),
  updatedAt: instant,
});
export type Schedule = z.infer<typeof schedule>;

/** With `linkId`, an edit queued for an earlier link gets `no_mattress` and reaches no other. */
const editFields = scheduleFields.extend({ linkId: id.optional() });

export const scheduleCreate = editFields.extend({ id: id.optional() });
export type ScheduleCreate = z.input<typeof scheduleCreate>;

export const scheduleUpdate = editFields.extend({
  revision: revision.optional(),
  editId: id.optional(),
});
export type ScheduleUpdate = z.input<typeof scheduleUpdate>;

export const scheduleList = z.object({
  schedules: z.array(schedule),
  /** What the controller last reported holding: what will really happen. */
  held: z.array(plannedSchedule),
  /** The zone and away range that it holds them under; null before its first plan. */
  heldSettings: z
    .object({ timeZone: z.string(), utcOffsets, away: awayRange.nullable() })
    .nullable(),
});
export type ScheduleList = z.infer<typeof scheduleList>;

export const upcomingQuery = z.object({ from: instant, to: instant });
export const upcomingAnswer = z.object({
  occurrences: z.array(
    z.object({ scheduleId: id, type: scheduleType, at: instant, startsAt: instant }),
  ),
});

export const scheduleEvent = z.object({
  /** The controller's own, in any form. */
  id: plainText(200).min(1),
  scheduleId: id,
  kind: z.enum(['rang', 'warmed', 'missed']),
  /** The occurrence's set time. */
  at: instant,
});
export type ScheduleEvent = z.infer<typeof scheduleEvent>;

/** Newest first. */
export const scheduleHistory = z.object({
  events: z.array(scheduleEvent.extend({ type: scheduleType })),
});
export type ScheduleHistory = z.infer<typeof scheduleHistory>;
