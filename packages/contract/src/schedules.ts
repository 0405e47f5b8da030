import { SCHEDULE_TYPES, SYNC_STATES, TIME_OF_DAY_PATTERN } from '@smart-mattress/domain';
import { z } from 'zod';

import { awayRange } from './devices';
import { id, idParams, instant, level, localDate, revision, utcOffsets } from './primitives';
import type { RouteTable } from './route';

const MAX_SKIP_DATES = 400;
export const scheduleType = z.enum(SCHEDULE_TYPES);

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

export const SCHEDULE_ROUTES = {
  'GET /schedules': {
    summary: 'What is saved, and what the mattress holds',
    access: 'member',
    answer: scheduleList,
  },
  'POST /schedules': {
    summary: 'Add an alarm or heater timer',
    access: 'member',
    body: scheduleCreate,
    answer: schedule,
    otherStatus: 201,
  },
  'PUT /schedules/:id': {
    summary: 'Change a schedule',
    access: 'member',
    params: idParams,
    body: scheduleUpdate,
    answer: schedule,
  },
  'DELETE /schedules/:id': {
    summary: 'Delete a schedule for good',
    access: 'member',
    params: idParams,
  },
  'GET /schedules/upcoming': {
    summary: 'When the saved schedules run',
    access: 'member',
    query: upcomingQuery,
    answer: upcomingAnswer,
  },
} satisfies RouteTable;
