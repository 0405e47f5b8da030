import {
  shiftDate,
  DAYS_PER_WEEK,
  listOccurrences,
  toInstant,
  toMinutes,
  toWallTime,
} from '@smart-mattress/domain';
import type { Instant, LocalDate, Occurrence, SchedulePlan } from '@smart-mattress/domain';

export interface WeekDay {
  date: LocalDate;
  /** By time, skipped ones included; `minute` is that of the day. */
  runs: (Occurrence & { minute: number })[];
}

/** Seven days from today, or from tomorrow once today has nothing left. */
export function weekAhead({ schedules, calendar }: SchedulePlan, now: Instant): WeekDay[] {
  const { utcOffsets } = calendar;
  const today = toWallTime(utcOffsets, now).date;
  const end = toInstant(utcOffsets, shiftDate(today, DAYS_PER_WEEK + 1), '00:00');
  const runs = listOccurrences(schedules, calendar, now + 1, end).map((run) => {
    const { date, time } = toWallTime(utcOffsets, run.at);
    return { ...run, date, minute: toMinutes(time) };
  });
  const first = runs[0]?.date === today ? 0 : 1;
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => {
    const date = shiftDate(today, first + index);
    return { date, runs: runs.filter((run) => run.date === date) };
  });
}
