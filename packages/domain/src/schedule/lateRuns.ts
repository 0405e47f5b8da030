import { DAY_MS, type Instant } from '../time';
import { listOccurrences, occurrenceOn, type Occurrence } from './occurrences';
import { repeatOf, type Calendar, type IdentifiedSchedule } from './schedule';

/**
 * The run of a schedule's earlier version that `run` takes the place of: the one with the same own
 * date, or a one-off's only run. Null when there was none, or it was not going to run.
 */
export function findReplacedRun(
  previous: IdentifiedSchedule,
  calendar: Calendar,
  run: Occurrence,
): Occurrence | null {
  const date = repeatOf(previous) === 'once' ? previous.onceOn : run.date;
  const replaced = date === null ? null : occurrenceOn(previous, calendar, date);
  return replaced?.type === run.type && replaced.skip === null ? replaced : null;
}

/**
 * A schedule's `activeFrom` after a change at `changedAt`. Only runs after that instant were asked
 * for in time, and so may run late. A change that puts no new run into the past, such as a new
 * name, leaves the last day's runs as they were.
 */
export function nextActiveFrom(
  activeFrom: Instant,
  before: IdentifiedSchedule,
  after: IdentifiedSchedule,
  calendar: Calendar,
  changedAt: Instant,
): Instant {
  // Never later than the change, which mends a value that a fast server clock left in the future.
  const from = Math.min(changedAt, Math.max(activeFrom, changedAt - DAY_MS));
  const listPastRuns = (schedule: IdentifiedSchedule): string[] =>
    listOccurrences([schedule], calendar, from + 1, changedAt + 1)
      .filter(({ skip }) => skip === null)
      .map(({ type, at }) => type + at);
  const isKnown = (run: string): boolean => listPastRuns(before).includes(run);
  return listPastRuns(after).every(isKnown) ? from : changedAt;
}
