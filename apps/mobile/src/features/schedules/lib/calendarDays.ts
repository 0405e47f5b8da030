import {
  DAYS_PER_WEEK,
  isActive,
  listDates,
  listedDatesOf,
  listOccurrences,
  repeatOf,
  shiftDate,
  toInstant,
  toWallTime,
  weekdayOf,
} from '@smart-mattress/domain';
import type { Instant, LocalDate, Occurrence, SchedulePlan } from '@smart-mattress/domain';

export interface CalendarDay {
  date: LocalDate;
  /** The runs still to come that land on this day, by time, skipped ones included. */
  runs: Occurrence[];
  /** This day's own runs that were moved to the day before or after. */
  movedAway: Occurrence[];
  isHoliday: boolean;
  isAway: boolean;
}

export function mondayOf(date: LocalDate): LocalDate {
  return shiftDate(date, -((weekdayOf(date) + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK));
}

export function listCalendarDays(
  { schedules, calendar }: SchedulePlan,
  now: Instant,
  first: LocalDate,
  length: number,
): CalendarDay[] {
  const { utcOffsets, holidays, away } = calendar;
  const midnight = (day: number): Instant => toInstant(utcOffsets, shiftDate(first, day), '00:00');
  const from = Math.max(now + 1, midnight(-1));
  const runs = listOccurrences(schedules, calendar, from, midnight(length + 1));
  return listDates(first, length).map((date) => ({
    date,
    runs: runs.filter(({ landsOn }) => landsOn === date),
    movedAway: runs.filter((run) => run.date === date && run.landsOn !== date),
    isHoliday: holidays.includes(date),
    isAway: away !== null && date >= away.from && date <= away.to,
  }));
}

/** The alarm that a day's cell shows: the first that rings, or else the first that is skipped. */
export function firstAlarmOf({ runs }: CalendarDay): Occurrence | undefined {
  const alarms = runs.filter(({ type }) => type === 'alarm');
  return alarms.find(({ skip }) => skip === null) ?? alarms[0];
}

/** Whether the next seven days show all that the sleeper has set: no rota, and nothing later. */
export function isPlainWeek({ schedules, calendar }: SchedulePlan, now: Instant): boolean {
  const end = shiftDate(toWallTime(calendar.utcOffsets, now).date, DAYS_PER_WEEK);
  return schedules
    .filter((schedule) => isActive(schedule, calendar.utcOffsets, now))
    .every(
      (schedule) =>
        repeatOf(schedule) !== 'dates' &&
        [...listedDatesOf(schedule), ...schedule.skipDates].every((date) => date < end) &&
        schedule.moves.every(({ date }) => date < end),
    );
}
