import { DAYS_PER_WEEK, MINUTE_MS, MINUTES_PER_DAY, shiftDate, toMinutes } from '../time';
import type { Instant, LocalDate, UtcOffsets } from '../time';
import { listOccurrences, occurrenceOn, type Occurrence } from './occurrences';
import { HEATER_RUN_MIN, HEATER_RUN_MS, listedDatesOf, MAX_SCHEDULES_PER_TYPE } from './schedule';
import type { IdentifiedSchedule, ScheduleFields, ScheduleType } from './schedule';

export interface ScheduleClash {
  code: 'schedule_duplicate' | 'heater_overlaps_alarm';
  /** The draft itself, when one of its runs is moved onto another. */
  other: IdentifiedSchedule;
  /** The run of `other` that is in the way. Null when the two clash every week. */
  otherRun: Occurrence | null;
}

export type ScheduleRefusal = { code: 'schedule_limit' } | ScheduleClash;

const MINUTES_PER_WEEK = DAYS_PER_WEEK * MINUTES_PER_DAY;

/** Whether two runs clash when the set time of the second is `gapMin` after that of the first. */
function isClashingGap(first: ScheduleType, second: ScheduleType, gapMin: number): boolean {
  if (first === second) return gapMin === 0;
  const alarmLeadMin = first === 'alarm' ? gapMin : -gapMin;
  return alarmLeadMin > 0 && alarmLeadMin <= HEATER_RUN_MIN;
}

/** Whether the usual times clash when `b` runs `days` after `a`, in a period that repeats. */
function timesClash(
  a: ScheduleFields,
  b: ScheduleFields,
  days: number,
  periodMin: number,
): boolean {
  const gapMin = days * MINUTES_PER_DAY + toMinutes(b.time) - toMinutes(a.time);
  return isClashingGap(a.type, b.type, gapMin - Math.round(gapMin / periodMin) * periodMin);
}

function clashWeekly(a: ScheduleFields, b: ScheduleFields): boolean {
  // Most pairs are hours apart, and then no pair of days needs a look.
  if (!timesClash(a, b, 0, MINUTES_PER_DAY)) return false;
  return a.days.some((dayOfA) =>
    b.days.some((dayOfB) => timesClash(a, b, dayOfB - dayOfA, MINUTES_PER_WEEK)),
  );
}

/**
 * The own dates of the dated, one-off and moved runs of `schedule` that could meet a run of `other`
 * at its usual time. Times that are clear of each other can only meet at a clock change.
 */
function datesToCheck(
  schedule: ScheduleFields,
  other: ScheduleFields,
  offsets: UtcOffsets,
): LocalDate[] {
  const moved = schedule.moves.map(({ date }) => date);
  if (schedule.days.length > 0 || schedule === other) return moved;
  if (timesClash(schedule, other, 0, MINUTES_PER_DAY)) {
    return [...moved, ...listedDatesOf(schedule)];
  }
  const nearClockChanges = offsets
    .slice(1)
    .flatMap(({ from }) => [-1, 0, 1].map((days) => shiftDate(from.slice(0, 10), days)));
  return [...moved, ...nearClockChanges];
}

/** A dated, one-off or moved run of `schedule`, and the run of `other` that it clashes with. */
function findClashingRuns(
  schedule: IdentifiedSchedule,
  other: IdentifiedSchedule,
  utcOffsets: UtcOffsets,
  now: Instant,
): [Occurrence, Occurrence] | null {
  // Holidays and the away range lift no clash, since they can end without an edit being checked.
  const calendar = { utcOffsets, holidays: [], away: null };
  const counts = ({ at, skip }: Occurrence): boolean => at > now && skip === null;
  for (const date of datesToCheck(schedule, other, utcOffsets)) {
    const run = occurrenceOn(schedule, calendar, date);
    if (!run || !counts(run)) continue;
    const [from, to] = [run.at - HEATER_RUN_MS, run.at + HEATER_RUN_MS + 1];
    const otherRun = listOccurrences([other], calendar, from, to).find(
      (near) =>
        counts(near) &&
        (schedule !== other || near.date !== date) &&
        isClashingGap(run.type, near.type, (near.at - run.at) / MINUTE_MS),
    );
    if (otherRun) return [run, otherRun];
  }
  return null;
}

/** The first schedule of `saved` that `draft` clashes with. `saved` may hold its earlier version. */
export function findClash(
  draft: IdentifiedSchedule,
  saved: readonly IdentifiedSchedule[],
  offsets: UtcOffsets,
  now: Instant,
): ScheduleClash | null {
  if (!draft.enabled) return null;
  for (const other of [...saved.filter(({ id, enabled }) => enabled && id !== draft.id), draft]) {
    const code = other.type === draft.type ? 'schedule_duplicate' : 'heater_overlaps_alarm';
    if (other !== draft && clashWeekly(draft, other)) return { code, other, otherRun: null };
    const otherRun =
      findClashingRuns(draft, other, offsets, now)?.[1] ??
      findClashingRuns(other, draft, offsets, now)?.[0];
    if (otherRun) return { code, other, otherRun };
  }
  return null;
}

/** Why `draft` cannot be saved beside `saved`, which may hold its earlier version. */
export function findRefusal(
  draft: IdentifiedSchedule,
  saved: readonly IdentifiedSchedule[],
  offsets: UtcOffsets,
  now: Instant,
): ScheduleRefusal | null {
  const placesTaken = saved.filter(({ id, type }) => id !== draft.id && type === draft.type).length;
  if (placesTaken >= MAX_SCHEDULES_PER_TYPE) return { code: 'schedule_limit' };
  return findClash(draft, saved, offsets, now);
}

/** The first refusal that `drafts` meet when they are saved one after another. */
export function findRefusalInTurn(
  drafts: readonly IdentifiedSchedule[],
  saved: readonly IdentifiedSchedule[],
  offsets: UtcOffsets,
  now: Instant,
): ScheduleRefusal | null {
  const [first, ...rest] = drafts;
  if (!first) return null;
  const afterFirst = [...saved.filter(({ id }) => id !== first.id), first];
  return (
    findRefusal(first, saved, offsets, now) ?? findRefusalInTurn(rest, afterFirst, offsets, now)
  );
}
