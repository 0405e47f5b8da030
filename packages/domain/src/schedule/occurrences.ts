import { shiftDate, DAY_MS, MINUTE_MS, toInstant, toWallTime, weekdayOf } from '../time';
import type { Instant, LocalDate } from '../time';
import { HEATER_RUN_MIN } from './schedule';
import type { Calendar, IdentifiedSchedule, ScheduleFields, ScheduleType } from './schedule';

export type SkipReason = 'date' | 'holiday' | 'away';

export interface Occurrence {
  scheduleId: string;
  type: ScheduleType;
  level: number;
  /** The date of the set time, which skips go by. */
  date: LocalDate;
  at: Instant;
  /** When heat begins; for an alarm, the same as `at`. */
  startsAt: Instant;
  /** Why it will not run, or null when it will. */
  skip: SkipReason | null;
}

export const AWAY_BOUNDARY = '12:00';
/** The week ahead nearly always has the answer; the rest is for long away ranges. */
const LOOKAHEAD_DAYS = [8, 400];

function skipReason(
  schedule: ScheduleFields,
  { away, holidays }: Calendar,
  date: LocalDate,
): SkipReason | null {
  const setTime = date + schedule.time;
  if (away && setTime >= away.from + AWAY_BOUNDARY && setTime < away.to + AWAY_BOUNDARY) {
    return 'away';
  }
  if (schedule.skipHolidays && holidays.includes(date)) return 'holiday';
  return schedule.skipDates.includes(date) ? 'date' : null;
}

function fallsOn(schedule: ScheduleFields, date: LocalDate): boolean {
  return schedule.days.length > 0
    ? schedule.days.includes(weekdayOf(date))
    : schedule.onceOn === date;
}

export function startOf(type: ScheduleType, at: Instant): Instant {
  return type === 'heater' ? at - HEATER_RUN_MIN * MINUTE_MS : at;
}

/** Occurrences of enabled schedules with `at` in [from, to), by `at`. Skipped ones are marked. */
export function listOccurrences(
  schedules: readonly IdentifiedSchedule[],
  calendar: Calendar,
  from: Instant,
  to: Instant,
): Occurrence[] {
  const occurrences: Occurrence[] = [];
  // A day either side, since a clock change at midnight moves a set time across dates.
  const firstDate = shiftDate(toWallTime(calendar.utcOffsets, from).date, -1);
  const lastDate = shiftDate(toWallTime(calendar.utcOffsets, to).date, 1);
  for (let date = firstDate; date <= lastDate; date = shiftDate(date, 1)) {
    for (const schedule of schedules) {
      if (!schedule.enabled || !fallsOn(schedule, date)) continue;
      const at = toInstant(calendar.utcOffsets, date, schedule.time);
      if (at < from || at >= to) continue;
      const { id: scheduleId, type, level } = schedule;
      const startsAt = startOf(type, at);
      const skip = skipReason(schedule, calendar, date);
      occurrences.push({ scheduleId, type, level, date, at, startsAt, skip });
    }
  }
  return occurrences.sort((a, b) => a.at - b.at || a.startsAt - b.startsAt);
}

/** The first occurrence after `now` that will really run. A heater mid-run counts. */
export function nextOccurrence(
  schedules: readonly IdentifiedSchedule[],
  calendar: Calendar,
  now: Instant,
): Occurrence | null {
  if (!schedules.some((schedule) => schedule.enabled)) return null;
  for (const days of LOOKAHEAD_DAYS) {
    const ahead = listOccurrences(schedules, calendar, now + 1, now + days * DAY_MS);
    const next = ahead.find((occurrence) => occurrence.skip === null);
    if (next) return next;
  }
  return null;
}
