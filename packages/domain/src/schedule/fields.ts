import { shiftDate, toWallTime } from '../time';
import type { Instant, LocalDate, UtcOffsets } from '../time';
import { onceOnOf } from './once';
import type { ScheduleFields } from './schedule';

/** Only what the sleeper sets, with its lists in order. */
export function fieldsOf(schedule: ScheduleFields): ScheduleFields {
  const { type, time, level, enabled, onceOn, skipHolidays } = schedule;
  const days = [...new Set(schedule.days)].sort();
  const skipDates = [...new Set(schedule.skipDates)].sort();
  return { type, time, days, level, enabled, onceOn, skipDates, skipHolidays };
}

export function isSameFields(a: ScheduleFields, b: ScheduleFields): boolean {
  return JSON.stringify(fieldsOf(a)) === JSON.stringify(fieldsOf(b));
}

/** The fields as saved at `now`: a one-off without a date gets one, and old skips are let go. */
export function withDatesFixed(
  schedule: ScheduleFields,
  offsets: UtcOffsets,
  now: Instant,
): ScheduleFields {
  // Yesterday stays, since a mattress that still holds an earlier zone may not have left it.
  const yesterday = shiftDate(toWallTime(offsets, now).date, -1);
  return fieldsOf({
    ...schedule,
    onceOn: onceOnOf(schedule, offsets, now),
    skipDates: schedule.skipDates.filter((date) => date >= yesterday),
  });
}

/** Set afresh: a one-off lets go of its date and its skips, and so runs at the next such time. */
export function rearmed<Fields extends ScheduleFields>(schedule: Fields): Fields {
  if (schedule.days.length > 0) return schedule;
  return { ...schedule, onceOn: null, skipDates: [], skipHolidays: false };
}

export function withSkip<Fields extends ScheduleFields>(
  schedule: Fields,
  date: LocalDate,
  isSkipped: boolean,
): Fields {
  const others = schedule.skipDates.filter((other) => other !== date);
  return { ...schedule, skipDates: isSkipped ? [...others, date].sort() : others };
}
