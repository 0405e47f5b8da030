import { MINUTE_MS } from '../time';
import type { Instant, LocalDate, TimeOfDay, UtcOffsets } from '../time';

export const SCHEDULE_TYPES = ['alarm', 'heater'] as const;
export type ScheduleType = (typeof SCHEDULE_TYPES)[number];

export const WAKE_WINDOWS_MIN = [0, 10, 20, 30] as const;
export type WakeWindowMin = (typeof WAKE_WINDOWS_MIN)[number];

export const MAX_SCHEDULES_PER_TYPE = 5;
export const MAX_LEVEL = 3;
export const MAX_LABEL_LENGTH = 30;
/** Of each list of dates in a schedule. */
export const MAX_SCHEDULE_DATES = 400;
export const MAX_MOVES = 100;
export const HEATER_RUN_MIN = 30;
export const HEATER_RUN_MS = HEATER_RUN_MIN * MINUTE_MS;

/** The run of `date` happens at `to`, on that date or the day before or after. */
export interface Move {
  date: LocalDate;
  /** Mattress time, `YYYY-MM-DDTHH:mm`. */
  to: string;
}

/** The one list of what the sleeper sets, each field with its value in a blank schedule. */
export const BLANK_SCHEDULE = {
  type: 'alarm' as ScheduleType,
  /** When an alarm rings, or when a heater timer ends. */
  time: '07:00' as TimeOfDay,
  /** Weekdays of the set time, 0 for Sunday. */
  days: [] as number[],
  /** The dates of a schedule with no weekdays. */
  dates: [] as LocalDate[],
  /** The date of a one-off: a schedule with neither weekdays nor dates. */
  onceOn: null as LocalDate | null,
  level: 2,
  enabled: true,
  label: null as string | null,
  wakeWindowMin: 0 as WakeWindowMin,
  moves: [] as Move[],
  skipDates: [] as LocalDate[],
  skipHolidays: false,
  /** Holidays on which it runs in spite of `skipHolidays`. */
  keptHolidays: [] as LocalDate[],
};

export type ScheduleFields = typeof BLANK_SCHEDULE;

export interface IdentifiedSchedule extends ScheduleFields {
  id: string;
}

/** The id of a draft that is to be added. No stored schedule can have it. */
export const NEW_SCHEDULE_ID = '(new)';

/** Pauses everything from noon on `from` to noon on `to`. */
export interface AwayRange {
  from: LocalDate;
  to: LocalDate;
}

/** What is needed to turn a schedule into instants. */
export interface Calendar {
  utcOffsets: UtcOffsets;
  holidays: readonly LocalDate[];
  away: AwayRange | null;
}

/** A run that will not happen at its set time because it already has, as after an early ring. */
export interface RunDoneEarly {
  scheduleId: string;
  type: ScheduleType;
  at: Instant;
  startedAt: Instant | null;
}

/** Schedules with the calendar that they run under. */
export interface SchedulePlan {
  schedules: readonly IdentifiedSchedule[];
  calendar: Calendar;
  doneEarly?: readonly RunDoneEarly[];
}

export type Repeat = 'weekly' | 'dates' | 'once';

export function repeatOf({ days, dates }: Pick<ScheduleFields, 'days' | 'dates'>): Repeat {
  if (days.length > 0) return 'weekly';
  return dates.length > 0 ? 'dates' : 'once';
}

/** The dates of a dated schedule or a one-off, ascending. A weekly one has none. */
export function listedDatesOf({ dates, onceOn }: ScheduleFields): readonly LocalDate[] {
  return dates.length > 0 || onceOn === null ? dates : [onceOn];
}
