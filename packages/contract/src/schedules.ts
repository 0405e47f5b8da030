import {
  canLandOn,
  MAX_LABEL_LENGTH,
  MAX_MOVES,
  MAX_SCHEDULE_DATES,
  SCHEDULE_TYPES,
  sortedUnique,
  SYNC_STATES,
  TIME_OF_DAY_PATTERN,
  WAKE_WINDOWS_MIN,
  type ScheduleFields,
} from '@smart-mattress/domain';
import { z } from 'zod';

import { awayRange } from './devices';
import {
  id,
  idParams,
  instant,
  level,
  localDate,
  plainText,
  revision,
  utcOffsets,
} from './primitives';
import type { RouteTable } from './route';

export const scheduleType = z.enum(SCHEDULE_TYPES);

const dateList = z.array(localDate).max(MAX_SCHEDULE_DATES).overwrite(sortedUnique);

const move = z
  .object({
    date: localDate,
    to: z
      .string()
      .refine(
        (to) =>
          to[10] === 'T' &&
          localDate.safeParse(to.slice(0, 10)).success &&
          TIME_OF_DAY_PATTERN.test(to.slice(11)),
        { message: 'must be a mattress time such as 2027-01-13T00:20', abort: true },
      ),
  })
  .refine(({ date, to }) => canLandOn(date, to.slice(0, 10)), {
    path: ['to'],
    message: 'must be on `date`, or on the day before or after',
  });

/** The compiler checks that this has a rule for each of the domain's fields. */
const scheduleFields = z.object({
  type: scheduleType,
  time: z.string().regex(TIME_OF_DAY_PATTERN, 'must be HH:mm, 00:00 to 23:59'),
  days: z.array(z.int().min(0).max(6)).max(14).overwrite(sortedUnique),
  dates: dateList.default([]),
  onceOn: localDate.nullable().default(null),
  level,
  enabled: z.boolean(),
  label: plainText(MAX_LABEL_LENGTH).nullable().default(null),
  wakeWindowMin: z.literal(WAKE_WINDOWS_MIN).default(0),
  moves: z
    .array(move)
    .max(MAX_MOVES)
    .refine(
      (moves) => new Set(moves.map(({ date }) => date)).size === moves.length,
      'must not move a date twice',
    )
    .default([]),
  skipDates: dateList.default([]),
  skipHolidays: z.boolean().default(false),
  keptHolidays: dateList.default([]),
} satisfies { [Name in keyof ScheduleFields]: z.ZodType<ScheduleFields[Name]> });

/** A schedule as it stands in a controller's plan. */
export const plannedSchedule = scheduleFields.extend({
  id,
  revision,
  /** A run at or before this instant was saved after its time, and never runs. */
  activeFrom: instant.optional(),
});
export type PlannedSchedule = z.infer<typeof plannedSchedule>;

export const schedule = plannedSchedule.extend({
  deviceId: id,
  syncState: z.enum(SYNC_STATES),
  /** The controller's reason, while `syncState` is `error`. */
  syncError: z.string().nullable(),
  updatedAt: instant,
});
export type Schedule = z.infer<typeof schedule>;

const editFields = scheduleFields.extend({
  /** An edit queued for an earlier link gets `no_mattress`, and reaches no other. */
  linkId: id.optional(),
  /** Tells a repeat of an edit from another edit. */
  editId: id.optional(),
  /** When the sleeper made an edit that has waited on the phone. */
  editedAt: instant.optional(),
});

export const scheduleCreate = editFields.extend({ id: id.optional() });

const { dates, label, wakeWindowMin, moves, keptHolidays } = scheduleFields.shape;

/** Older apps do not send the five fields below, so one that is left out keeps its stored value. */
export const scheduleUpdate = editFields.extend({
  dates: dates.unwrap().optional(),
  label: label.unwrap().optional(),
  wakeWindowMin: wakeWindowMin.unwrap().optional(),
  moves: moves.unwrap().optional(),
  keptHolidays: keptHolidays.unwrap().optional(),
  revision: revision.optional(),
});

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
