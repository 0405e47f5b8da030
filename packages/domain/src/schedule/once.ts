import { shiftDate, toInstant, toWallTime } from '../time';
import type { Instant, LocalDate, TimeOfDay, UtcOffsets } from '../time';
import type { ScheduleFields } from './schedule';

/** The date that a schedule with no repeat days is fixed to when it is saved. */
export function nextDateWithTime(time: TimeOfDay, offsets: UtcOffsets, now: Instant): LocalDate {
  const today = toWallTime(offsets, now).date;
  return toInstant(offsets, today, time) > now ? today : shiftDate(today, 1);
}

/** A one-off schedule reads as disabled once its time has passed. */
export function isActive(schedule: ScheduleFields, offsets: UtcOffsets, now: Instant): boolean {
  if (!schedule.enabled) return false;
  if (schedule.days.length > 0) return true;
  return schedule.onceOn !== null && toInstant(offsets, schedule.onceOn, schedule.time) > now;
}

/** The date that a schedule is saved with: none when it repeats, and never a second one. */
export function onceOnOf(
  { days, time, onceOn }: ScheduleFields,
  offsets: UtcOffsets,
  now: Instant,
): LocalDate | null {
  return days.length > 0 ? null : (onceOn ?? nextDateWithTime(time, offsets, now));
}

/** A new zone neither revives a one-off that has run nor drops one that is waiting. */
export function onceInNewZone<Fields extends ScheduleFields>(
  schedule: Fields,
  before: UtcOffsets,
  after: UtcOffsets,
  now: Instant,
): Fields {
  const wasWaiting = isActive(schedule, before, now);
  if (wasWaiting === isActive(schedule, after, now)) return schedule;
  if (!wasWaiting) return { ...schedule, enabled: false };
  if (schedule.skipDates.some((date) => date === schedule.onceOn)) return schedule;
  return { ...schedule, onceOn: nextDateWithTime(schedule.time, after, now) };
}
