import type { LocalDate, TimeOfDay, UtcOffsets } from '../time';

export const SCHEDULE_TYPES = ['alarm', 'heater'] as const;
export type ScheduleType = (typeof SCHEDULE_TYPES)[number];

export const MAX_SCHEDULES_PER_TYPE = 5;
export const MAX_LEVEL = 3;
export const HEATER_RUN_MIN = 30;

/** What the sleeper sets. */
export interface ScheduleFields {
  type: ScheduleType;
  /** When an alarm rings, or when a heater timer ends. */
  time: TimeOfDay;
  /** Weekdays of the set time, 0 for Sunday. None means once, on `onceOn`. */
  days: number[];
  level: number;
  enabled: boolean;
  onceOn: LocalDate | null;
  skipDates: LocalDate[];
  skipHolidays: boolean;
}

export interface IdentifiedSchedule extends ScheduleFields {
  id: string;
}

/** Pauses everything from noon on `from` to noon on `to`. */
export interface AwayRange {
  from: LocalDate;
  to: LocalDate;
}

/** All that turns a schedule into instants. */
export interface Calendar {
  utcOffsets: UtcOffsets;
  holidays: readonly LocalDate[];
  away: AwayRange | null;
}
