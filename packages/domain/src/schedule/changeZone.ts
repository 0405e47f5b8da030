import type { Instant, LocalDate, UtcOffsets } from '../time';
import { findClash, type ScheduleClash } from './findRefusal';
import { landingOf } from './occurrences';
import { isActive, isRunAhead, nextDateWithTime } from './once';
import { listedDatesOf, repeatOf, type IdentifiedSchedule } from './schedule';

interface ZoneChange {
  before: UtcOffsets;
  after: UtcOffsets;
  now: Instant;
}

export type ZoneRefusal = { schedule: IdentifiedSchedule } & (
  ScheduleClash | { code: 'zone_drops_run'; date: LocalDate }
);

/** The own date of a dated, one-off or moved run that is waiting, and past in the new zone. */
function findPassedOver(
  schedule: IdentifiedSchedule,
  { before, after, now }: ZoneChange,
): LocalDate | undefined {
  if (!schedule.enabled) return undefined;
  return [...listedDatesOf(schedule), ...schedule.moves.map(({ date }) => date)].find(
    (date) =>
      !isRunAhead(schedule, date, after, now) &&
      isRunAhead(schedule, date, before, now) &&
      !schedule.skipDates.includes(date),
  );
}

/**
 * The schedule as it must be saved for a new zone, or the same object if it needs no change. A date
 * that has run does not run again, and a waiting one-off whose time has gone runs at the next.
 */
export function adaptToZone<Schedule extends IdentifiedSchedule>(
  schedule: Schedule,
  change: ZoneChange,
): Schedule {
  const { before, after, now } = change;
  if (!isActive(schedule, before, now)) {
    return isActive(schedule, after, now) ? { ...schedule, enabled: false } : schedule;
  }
  const passedOver = repeatOf(schedule) === 'once' && findPassedOver(schedule, change);
  if (passedOver) {
    const { time } = landingOf(schedule, passedOver);
    return { ...schedule, time, moves: [], onceOn: nextDateWithTime(time, after, now) };
  }
  const dates = schedule.dates.filter(
    (date) => isRunAhead(schedule, date, before, now) || !isRunAhead(schedule, date, after, now),
  );
  return dates.length < schedule.dates.length ? { ...schedule, dates } : schedule;
}

/** Why schedules that have been through `adaptToZone` would still lose a run in the new zone. */
export function findZoneRefusal(
  adapted: readonly IdentifiedSchedule[],
  change: ZoneChange,
): ZoneRefusal | null {
  // One-offs come first: it is they that get a new date, so the clash names what is in their way.
  const isOnce = (schedule: IdentifiedSchedule): number => Number(repeatOf(schedule) === 'once');
  for (const schedule of [...adapted].sort((a, b) => isOnce(b) - isOnce(a))) {
    const clash = findClash(schedule, adapted, change.after, change.now);
    if (clash) return { schedule, ...clash };
    const date = findPassedOver(schedule, change);
    if (date) return { schedule, code: 'zone_drops_run', date };
  }
  return null;
}
