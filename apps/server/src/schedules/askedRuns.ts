import { DAY_MS, listAskedRuns, type AskedRun, type Instant } from '@smart-mattress/domain';
import type { AwayRange, Calendar, Delivered } from '@smart-mattress/domain';

import { calendarAt, calendarBetween, withAway } from '../calendar/calendar';
import type { Trx } from '../db/schema';
import { awayOf, reportOf, type PlanReport } from '../mattresses/mattress';
import { updateMattress } from '../mattresses/queries';
import { deleteAskedRunsAfter, deleteOldestRuns, insertAskedRuns } from './askedRunQueries';
import { listSchedules, type PlanColumns, type SavedSchedule } from './queries';

export const MAX_HISTORY_DAYS = 400;
/** How far back the cached calendar is sure to reach. */
const CACHED_CALENDAR_MS = 28 * DAY_MS;

/**
 * The runs of `saved` with a set time in [from, to) that are not written down yet. Since the last
 * ones were, neither these schedules, the settings nor the held plan have changed.
 */
export function listUnrecordedRuns(
  mattress: PlanColumns,
  saved: SavedSchedule[],
  from: Instant,
  to: Instant,
): AskedRun[] {
  let report: PlanReport | undefined;
  return saved.flatMap(({ item, updatedAt }) => {
    const askedAt = item.activeFrom ? Date.parse(item.activeFrom) : updatedAt;
    const start = Math.max(from, askedAt + 1, (mattress.askedRunsUntil ?? 0) + 1);
    const calendarOf = (timeZone: string, away: AwayRange | null): Calendar =>
      withAway(
        to - start < CACHED_CALENDAR_MS
          ? calendarAt(timeZone, to)
          : calendarBetween(timeZone, start - 2 * DAY_MS, to + 2 * DAY_MS),
        away,
      );
    const readDelivered = (): Delivered => {
      const { held, refused } = (report ??= reportOf(mattress));
      return {
        held: held && { schedules: held.schedules, calendar: calendarOf(held.timeZone, held.away) },
        refusedIds: refused
          .filter(({ revision }) => revision === item.revision)
          .map(({ id }) => id),
      };
    };
    const asked = { schedules: [item], calendar: calendarOf(mattress.timeZone, awayOf(mattress)) };
    return listAskedRuns(asked, readDelivered, start, to);
  });
}

async function recordRuns(
  trx: Trx,
  mattress: PlanColumns,
  saved: SavedSchedule[],
  now: Instant,
): Promise<void> {
  const runs = listUnrecordedRuns(mattress, saved, now - MAX_HISTORY_DAYS * DAY_MS, now + 1);
  if (runs.length === 0) return;
  await insertAskedRuns(trx, mattress.linkId, runs);
  await deleteOldestRuns(trx, 'askedRuns', mattress.linkId);
}

/** Writes down the past runs of the schedule `id`, before it is changed or deleted. */
export async function recordRunsOf(
  trx: Trx,
  mattress: PlanColumns,
  all: SavedSchedule[],
  id: string,
  now: Instant,
): Promise<void> {
  const saved = all.find(({ item }) => item.id === id);
  if (saved) await recordRuns(trx, mattress, [saved], now);
}

/** Writes down all past runs, before the zone, the away range, the held plan or the link changes. */
export async function recordAllRuns(trx: Trx, mattress: PlanColumns, now: Instant): Promise<void> {
  // What a clock that was ahead wrote down has not happened yet.
  if ((mattress.askedRunsUntil ?? 0) > now) await deleteAskedRunsAfter(trx, mattress.linkId, now);
  await recordRuns(trx, mattress, await listSchedules(trx, mattress.ownerId), now);
  await updateMattress(trx, mattress.id, { askedRunsUntil: now });
}
