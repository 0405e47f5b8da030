import type { Instant } from '../time';
import { sortedUnique } from './fields';
import { occurrenceOn, type Occurrence } from './occurrences';
import type { Calendar, IdentifiedSchedule } from './schedule';

/** The runs still to come that the sleeper has skipped, moved, or kept on a holiday, by date. */
export function listExceptions(
  schedule: IdentifiedSchedule,
  calendar: Calendar,
  now: Instant,
): Occurrence[] {
  const { skipDates, keptHolidays, moves } = schedule;
  return sortedUnique([...skipDates, ...keptHolidays, ...moves.map(({ date }) => date)])
    .flatMap((date) => occurrenceOn(schedule, { ...calendar, away: null }, date) ?? [])
    .filter(({ at }) => at > now);
}
