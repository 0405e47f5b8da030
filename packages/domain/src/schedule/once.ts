import { addDays, toInstant, toWallTime } from '../time';
import type { Instant, LocalDate, TimeOfDay, UtcOffsets } from '../time';
import type { ScheduleFields } from './schedule';

/** The date that a schedule with no repeat days is fixed to when it is saved. */
export function nextDateWithTime(time: TimeOfDay, offsets: UtcOffsets, now: Instant): LocalDate {
  const today = toWallTime(offsets, now).date;
  return toInstant(offsets, today, time) > now ? today : addDays(today, 1);
}

/** A one-off schedule reads as disabled once its time has passed. */
export function isActive(schedule: ScheduleFields, offsets: UtcOffsets, now: Instant): boolean {
  if (!schedule.enabled) return false;
  if (schedule.days.length > 0) return true;
  return schedule.onceOn !== null && toInstant(offsets, schedule.onceOn, schedule.time) > now;
}
