import {
  BLANK_SCHEDULE,
  fieldsOf,
  isSpent,
  MAX_LABEL_LENGTH,
  normalizeName,
  nearestFreeTime,
  NEW_SCHEDULE_ID,
  nextDateWithTime,
  repeatOf,
  withoutOnceDate,
  toStoredFields,
} from '@smart-mattress/domain';
import type {
  Instant,
  LocalDate,
  Repeat,
  ScheduleFields,
  SchedulePlan,
  ScheduleType,
  UtcOffsets,
} from '@smart-mattress/domain';

import { EVERY_DAY, WEEKDAYS } from './daySets';

/** The form keeps days, dates and the one-off's date side by side, so that a tab loses nothing. */
export interface EditorValues extends ScheduleFields {
  repeat: Repeat;
}

export type EditorProblem = 'noDays' | 'noDates' | 'past' | 'longName';

const SUGGESTION_STEP_MIN = 30;
const DEFAULTS = {
  alarm: { time: '07:00', days: WEEKDAYS },
  heater: { time: '22:30', days: EVERY_DAY },
};

/** A new schedule at a free time: weekly, or with `onceOn`, a one-off on that date. */
export function suggestValues(
  type: ScheduleType,
  onceOn: LocalDate | null,
  { schedules, calendar }: SchedulePlan,
  now: Instant,
): EditorValues {
  const repeat = onceOn ? 'once' : 'weekly';
  const values: EditorValues = { ...BLANK_SCHEDULE, ...DEFAULTS[type], type, onceOn, repeat };
  const draft = { ...toFields(values, calendar.utcOffsets, now), id: NEW_SCHEDULE_ID };
  const free = nearestFreeTime(draft, schedules, calendar.utcOffsets, now, SUGGESTION_STEP_MIN);
  return { ...values, time: free ?? values.time };
}

/** A spent schedule opens switched off, and a spent one-off without its date. */
export function toValues(saved: ScheduleFields, offsets: UtcOffsets, now: Instant): EditorValues {
  const fields = isSpent(saved, offsets, now)
    ? { ...withoutOnceDate(saved), enabled: false }
    : saved;
  return { ...fieldsOf(fields), repeat: repeatOf(saved) };
}

export function toFields(values: EditorValues, offsets: UtcOffsets, now: Instant): ScheduleFields {
  const { repeat, label } = values;
  const fields = {
    ...values,
    days: repeat === 'weekly' ? values.days : [],
    dates: repeat === 'dates' ? values.dates : [],
    // Pasted text can hold line ends and tabs.
    label: label && normalizeName(label),
  };
  return toStoredFields(fields, offsets, now);
}

/** What follows from the sleeper's `changes`, for the fields that they have not set themselves. */
export function impliedChanges(
  values: EditorValues,
  changes: Partial<EditorValues>,
  offsets: UtcOffsets,
  now: Instant,
): Partial<EditorValues> {
  const { time, days, dates, onceOn, repeat } = changes;
  const implied: Partial<EditorValues> = {};
  if (time || days || dates || onceOn || repeat) implied.enabled = true;
  // Whoever picks a date means that date, holiday or not.
  if (repeat && repeat !== 'weekly') implied.skipHolidays = false;
  if (values.repeat === 'once' && (time || onceOn))
    Object.assign(implied, { skipDates: [], moves: [] });
  // A one-off for the next such time stays one.
  if (time && values.onceOn === nextDateWithTime(values.time, offsets, now)) implied.onceOn = null;
  return implied;
}

export function findProblem(
  values: EditorValues,
  offsets: UtcOffsets,
  now: Instant,
): EditorProblem | null {
  const fields = toFields(values, offsets, now);
  if (repeatOf(fields) !== values.repeat) return values.repeat === 'weekly' ? 'noDays' : 'noDates';
  if (fields.enabled && isSpent(fields, offsets, now)) return 'past';
  return [...(fields.label ?? '')].length > MAX_LABEL_LENGTH ? 'longName' : null;
}

/** `other` with the days or dates of `draft` as well. Null when that would add none. */
export function withDaysOf<Schedule extends ScheduleFields>(
  other: Schedule,
  draft: ScheduleFields,
): Schedule | null {
  if (repeatOf(other) !== repeatOf(draft) || other.time !== draft.time) return null;
  const { days, dates } = fieldsOf({
    ...other,
    days: [...other.days, ...draft.days],
    dates: [...other.dates, ...draft.dates],
  });
  const hasGrown = days.length + dates.length > other.days.length + other.dates.length;
  return hasGrown ? { ...other, days, dates } : null;
}
