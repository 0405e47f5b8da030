import { DAY_MS, DAYS_PER_WEEK, daysBetween, shiftDate, toInstant } from '../time';
import { toWallTime, weekdayOf } from '../time';
import type { Instant, LocalDate, TimeOfDay, WallTime } from '../time';
import { HEATER_RUN_MS, listedDatesOf, repeatOf } from './schedule';
import type { AwayRange, Calendar, IdentifiedSchedule } from './schedule';
import type { ScheduleFields, ScheduleType } from './schedule';

export type SkipReason = 'date' | 'holiday' | 'away';

/** One run of a schedule. `scheduleId` and `date` identify it, wherever it is moved to. */
export interface Occurrence extends Pick<
  ScheduleFields,
  'type' | 'level' | 'label' | 'wakeWindowMin'
> {
  scheduleId: string;
  /** The run's own date, which skips, holidays and moves go by. */
  date: LocalDate;
  /** The date of its set time: `date`, unless it is moved across midnight. */
  landsOn: LocalDate;
  /** Its set time, after any move. */
  time: TimeOfDay;
  isMoved: boolean;
  at: Instant;
  /** When heat begins; for an alarm, the same as `at`. */
  startsAt: Instant;
  /** Why it will not run, or null when it will. */
  skip: SkipReason | null;
}

export const AWAY_BOUNDARY = '12:00';
/** The next run is nearly always within a week. The longer search is for long away ranges. */
const LOOKAHEAD_DAYS = [8, 400];

/** Whether the schedule has a run whose own date is `date`, skipped or not. */
export function hasRunOn(schedule: ScheduleFields, date: LocalDate): boolean {
  return repeatOf(schedule) === 'weekly'
    ? schedule.days.includes(weekdayOf(date))
    : listedDatesOf(schedule).includes(date);
}

/** The set time of the run of `date`, after any move. */
export function landingOf({ time, moves }: ScheduleFields, date: LocalDate): WallTime {
  const to = moves.find((move) => move.date === date)?.to;
  return to ? { date: to.slice(0, 10), time: to.slice(11) } : { date, time };
}

export function isAwayAt(away: AwayRange | null, { date, time }: WallTime): boolean {
  const moment = date + time;
  return away !== null && moment >= away.from + AWAY_BOUNDARY && moment < away.to + AWAY_BOUNDARY;
}

function skipReason(
  { skipHolidays, keptHolidays, skipDates }: ScheduleFields,
  { away, holidays }: Calendar,
  date: LocalDate,
  landing: WallTime,
): SkipReason | null {
  if (isAwayAt(away, landing)) return 'away';
  if (skipHolidays && holidays.includes(date) && !keptHolidays.includes(date)) return 'holiday';
  return skipDates.includes(date) ? 'date' : null;
}

export function startOf(type: ScheduleType, at: Instant): Instant {
  return type === 'heater' ? at - HEATER_RUN_MS : at;
}

function toOccurrence(
  schedule: IdentifiedSchedule,
  calendar: Calendar,
  date: LocalDate,
): Occurrence {
  const { id: scheduleId, type, level, label, wakeWindowMin } = schedule;
  const landing = landingOf(schedule, date);
  const at = toInstant(calendar.utcOffsets, landing.date, landing.time);
  return {
    scheduleId,
    type,
    level,
    label,
    wakeWindowMin,
    date,
    landsOn: landing.date,
    time: landing.time,
    isMoved: landing.date !== date || landing.time !== schedule.time,
    at,
    startsAt: startOf(type, at),
    skip: skipReason(schedule, calendar, date, landing),
  };
}

/** The run whose own date is `date`. Null when the schedule is off or has none. */
export function occurrenceOn(
  schedule: IdentifiedSchedule,
  calendar: Calendar,
  date: LocalDate,
): Occurrence | null {
  return schedule.enabled && hasRunOn(schedule, date)
    ? toOccurrence(schedule, calendar, date)
    : null;
}

function runDatesBetween(schedule: ScheduleFields, first: LocalDate, last: LocalDate): LocalDate[] {
  if (repeatOf(schedule) !== 'weekly') {
    const listed = listedDatesOf(schedule);
    const end = listed.findIndex((date) => date > last);
    return listed.slice(0, end < 0 ? undefined : end).filter((date) => date >= first);
  }
  const dates: LocalDate[] = [];
  const [firstWeekday, lastDay] = [weekdayOf(first), daysBetween(first, last)];
  for (let day = 0; day <= lastDay; day++) {
    if (schedule.days.includes((firstWeekday + day) % DAYS_PER_WEEK))
      dates.push(shiftDate(first, day));
  }
  return dates;
}

function byTime(a: Occurrence, b: Occurrence): number {
  return a.at - b.at || a.startsAt - b.startsAt;
}

/** Occurrences of enabled schedules with `at` in [from, to), by `at`. Skipped ones are marked. */
export function listOccurrences(
  schedules: readonly IdentifiedSchedule[],
  calendar: Calendar,
  from: Instant,
  to: Instant,
): Occurrence[] {
  // Two days either side: one for a move, and one for a clock change at midnight.
  const first = shiftDate(toWallTime(calendar.utcOffsets, from).date, -2);
  const last = shiftDate(toWallTime(calendar.utcOffsets, to).date, 2);
  return schedules
    .filter(({ enabled }) => enabled)
    .flatMap((schedule) =>
      runDatesBetween(schedule, first, last).map((date) => toOccurrence(schedule, calendar, date)),
    )
    .filter(({ at }) => at >= from && at < to)
    .sort(byTime);
}

/** The first occurrence after `now` that will really run. A heater mid-run counts. */
export function nextOccurrence(
  schedules: readonly IdentifiedSchedule[],
  calendar: Calendar,
  now: Instant,
): Occurrence | null {
  const enabled = schedules.filter((schedule) => schedule.enabled);
  const willRun = ({ at, skip }: Occurrence): boolean => at > now && skip === null;
  for (const days of LOOKAHEAD_DAYS) {
    const next = listOccurrences(enabled, calendar, now, now + days * DAY_MS).find(willRun);
    if (next) return next;
  }
  const listed = enabled.flatMap((schedule) =>
    listedDatesOf(schedule).flatMap((date) => occurrenceOn(schedule, calendar, date) ?? []),
  );
  return listed.sort(byTime).find(willRun) ?? null;
}
