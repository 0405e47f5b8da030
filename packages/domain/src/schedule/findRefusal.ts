import { DAYS_PER_WEEK, MINUTES_PER_DAY, toMinutes, weekdayOf } from '../time';
import type { Instant, UtcOffsets } from '../time';
import { isActive } from './once';
import { HEATER_RUN_MIN, MAX_SCHEDULES_PER_TYPE } from './schedule';
import type { IdentifiedSchedule, ScheduleFields } from './schedule';

export type ScheduleRefusal =
  | { code: 'schedule_limit' }
  | { code: 'schedule_duplicate' | 'heater_overlaps_alarm'; other: IdentifiedSchedule };

const MINUTES_PER_WEEK = DAYS_PER_WEEK * MINUTES_PER_DAY;

function minutesOfWeek({ days, onceOn, time }: ScheduleFields): number[] {
  const weekdays = days.length === 0 && onceOn !== null ? [weekdayOf(onceOn)] : days;
  return weekdays.map((day) => day * MINUTES_PER_DAY + toMinutes(time));
}

/** How far each set time of `later` follows each of `earlier`, on the circular week. */
function leadMinutes(earlier: ScheduleFields, later: ScheduleFields): number[] {
  return minutesOfWeek(earlier).flatMap((start) =>
    minutesOfWeek(later).map((end) => (end - start + MINUTES_PER_WEEK) % MINUTES_PER_WEEK),
  );
}

function ringsDuringRun(a: ScheduleFields, b: ScheduleFields): boolean {
  const leads = a.type === 'alarm' ? leadMinutes(a, b) : leadMinutes(b, a);
  return leads.some((lead) => lead > 0 && lead <= HEATER_RUN_MIN);
}

/** Why `draft` cannot be saved beside `saved`, which may hold its earlier version. */
export function findRefusal(
  draft: IdentifiedSchedule,
  saved: readonly IdentifiedSchedule[],
  offsets: UtcOffsets,
  now: Instant,
): ScheduleRefusal | null {
  const others = saved.filter((other) => other.id !== draft.id);
  if (others.filter((other) => other.type === draft.type).length >= MAX_SCHEDULES_PER_TYPE) {
    return { code: 'schedule_limit' };
  }
  if (!isActive(draft, offsets, now)) return null;
  for (const other of others) {
    if (!isActive(other, offsets, now)) continue;
    if (other.type === draft.type) {
      if (leadMinutes(draft, other).includes(0)) return { code: 'schedule_duplicate', other };
    } else if (ringsDuringRun(draft, other)) {
      return { code: 'heater_overlaps_alarm', other };
    }
  }
  return null;
}
