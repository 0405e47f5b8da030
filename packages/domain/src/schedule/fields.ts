import { HOUR_MS, toWallTime } from '../time';
import type { Instant, LocalDate, UtcOffsets } from '../time';
import { hasRunOn, landingOf } from './occurrences';
import { nextDateWithTime } from './once';
import { BLANK_SCHEDULE, repeatOf, type ScheduleFields } from './schedule';

const FIELD_NAMES = Object.keys(BLANK_SCHEDULE) as (keyof ScheduleFields)[];

export function sortedUnique<Value>(values: readonly Value[]): Value[] {
  return [...(values.length > 1 ? new Set(values) : values)].sort();
}

/** Only what the sleeper sets, with its lists sorted and free of repeats. */
export function fieldsOf(schedule: ScheduleFields): ScheduleFields {
  const picked = Object.fromEntries(FIELD_NAMES.map((name) => [name, schedule[name]]));
  return {
    ...(picked as ScheduleFields),
    days: sortedUnique(schedule.days),
    dates: sortedUnique(schedule.dates),
    moves: [...schedule.moves].sort((a, b) => (a.date < b.date ? -1 : 1)),
    skipDates: sortedUnique(schedule.skipDates),
    keptHolidays: sortedUnique(schedule.keptHolidays),
  };
}

function isSameValue(a: unknown, b: unknown): boolean {
  if (Array.isArray(a) && Array.isArray(b)) {
    return a.length === b.length && a.every((item, index) => isSameValue(item, b[index]));
  }
  return a === b || JSON.stringify(a) === JSON.stringify(b);
}

/** For schedules whose lists are sorted, as they are after `fieldsOf` and on the wire. */
export function isSameFields(a: ScheduleFields, b: ScheduleFields): boolean {
  return FIELD_NAMES.every((name) => isSameValue(a[name], b[name]));
}

/** Drops the dates, moves and skips of days that are over. */
export function withoutPastDates<Fields extends ScheduleFields>(
  schedule: Fields,
  offsets: UtcOffsets,
  now: Instant,
): Fields {
  // A day is kept for an hour past midnight, since its last alarm may still be ringing.
  const today = toWallTime(offsets, now - HOUR_MS).date;
  const isKept = (date: LocalDate): boolean =>
    date >= today || landingOf(schedule, date).date >= today;
  const dates = schedule.dates.filter(isKept);
  return {
    ...schedule,
    // The last date always stays. With none it would become a one-off, and ring tomorrow.
    dates: dates.length > 0 ? dates : schedule.dates.slice(-1),
    moves: schedule.moves.filter(({ date }) => isKept(date)),
    skipDates: schedule.skipDates.filter(isKept),
    keptHolidays: schedule.keptHolidays.filter(isKept),
  };
}

/**
 * The fields as they are stored at `now`. A one-off without a date gets one. Past dates go, and so
 * does a move that has no run to move or leaves it where it was.
 */
export function toStoredFields(
  schedule: ScheduleFields,
  offsets: UtcOffsets,
  now: Instant,
): ScheduleFields {
  const fields = fieldsOf(schedule);
  const { type, time } = fields;
  fields.onceOn =
    repeatOf(fields) === 'once' ? (fields.onceOn ?? nextDateWithTime(time, offsets, now)) : null;
  fields.moves = fields.moves.filter(
    ({ date, to }) => hasRunOn(fields, date) && to !== `${date}T${time}`,
  );
  if (type === 'heater') fields.wakeWindowMin = 0;
  fields.label ||= null;
  return withoutPastDates(fields, offsets, now);
}

/** Clears a one-off's date, move and skips, so that it is saved for the next such time. */
export function withoutOnceDate<Fields extends ScheduleFields>(schedule: Fields): Fields {
  if (repeatOf(schedule) !== 'once') return schedule;
  return { ...schedule, onceOn: null, moves: [], skipDates: [], skipHolidays: false };
}
