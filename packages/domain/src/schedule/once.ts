import { shiftDate, toInstant, toWallTime } from '../time';
import type { Instant, LocalDate, TimeOfDay, UtcOffsets } from '../time';
import { landingOf } from './occurrences';
import { listedDatesOf, MAX_SCHEDULES_PER_TYPE, repeatOf } from './schedule';
import type { ScheduleFields, ScheduleType } from './schedule';

/** Today if `time` is still to come, and otherwise tomorrow. */
export function nextDateWithTime(time: TimeOfDay, offsets: UtcOffsets, now: Instant): LocalDate {
  const today = toWallTime(offsets, now).date;
  return toInstant(offsets, today, time) > now ? today : shiftDate(today, 1);
}

/** Whether the set time of the run of `date`, after any move, is still to come. */
export function isRunAhead(
  schedule: ScheduleFields,
  date: LocalDate,
  offsets: UtcOffsets,
  now: Instant,
): boolean {
  const landing = landingOf(schedule, date);
  return toInstant(offsets, landing.date, landing.time) > now;
}

/** A dated schedule or a one-off is spent once its last run has passed. */
export function isSpent(schedule: ScheduleFields, offsets: UtcOffsets, now: Instant): boolean {
  return (
    repeatOf(schedule) !== 'weekly' &&
    !listedDatesOf(schedule).some((date) => isRunAhead(schedule, date, offsets, now))
  );
}

/** What the switch shows: a spent schedule reads as off. */
export function isActive(schedule: ScheduleFields, offsets: UtcOffsets, now: Instant): boolean {
  return schedule.enabled && !isSpent(schedule, offsets, now);
}

/** The one-off of this type that ran longest ago. A new one-off may take its place. */
export function findSpentOneOff<Schedule extends ScheduleFields>(
  schedules: readonly Schedule[],
  type: ScheduleType,
  offsets: UtcOffsets,
  now: Instant,
): Schedule | undefined {
  return schedules
    .filter(
      (each) => each.type === type && repeatOf(each) === 'once' && isSpent(each, offsets, now),
    )
    .sort((a, b) => (`${a.onceOn}${a.time}` < `${b.onceOn}${b.time}` ? -1 : 1))[0];
}

/** The spent one-off that gives way to `added`, when that is a one-off and no place is free. */
export function findDisplaced<Schedule extends ScheduleFields>(
  added: ScheduleFields,
  schedules: readonly Schedule[],
  offsets: UtcOffsets,
  now: Instant,
): Schedule | undefined {
  const placesTaken = schedules.filter(({ type }) => type === added.type).length;
  return repeatOf(added) === 'once' && placesTaken >= MAX_SCHEDULES_PER_TYPE
    ? findSpentOneOff(schedules, added.type, offsets, now)
    : undefined;
}
