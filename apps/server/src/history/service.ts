import type { HistoryRun, ScheduleHistory } from '@smart-mattress/contract';
import { buildHistory, DAY_MS, HOUR_MS, isOnline, toIso } from '@smart-mattress/domain';
import type { HistoryLine, Instant, RunningNow } from '@smart-mattress/domain';

import { invalidField } from '../ApiError';
import type { Context } from '../context';
import type { Db } from '../db/schema';
import { isLinked, requireLinked, type LinkedMattress } from '../mattresses/mattress';
import { findMattress } from '../mattresses/queries';
import { reportedStateOf } from '../mattresses/reportedState';
import { listUnrecordedRuns, MAX_HISTORY_DAYS } from '../schedules/askedRuns';
import { listSchedules } from '../schedules/queries';
import { listEvents, listStoredRuns } from './queries';

const SHOWN_EVENTS = 100;
const DEFAULT_DAYS = 30;
/** A warm-up or an early ring is under way less than this long before its set time. */
const UNDER_WAY_MS = HOUR_MS;

function runningOn(mattress: LinkedMattress | null, now: Instant): RunningNow {
  if (!mattress || !isOnline(mattress.lastSeenAt, now)) return { alarm: false, heater: false };
  const { ringing, snoozedUntil, alarm, heaterOn } = reportedStateOf(mattress, now);
  return { alarm: ringing || snoozedUntil !== null || alarm !== null, heater: heaterOn };
}

function toHistoryRun(line: HistoryLine): HistoryRun {
  const { at, startedAt, endedAt } = line;
  return {
    ...line,
    at: toIso(at),
    startedAt: startedAt === null ? null : toIso(startedAt),
    endedAt: endedAt === null ? null : toIso(endedAt),
  };
}

/** The member's alarms and warm-ups with a set time in [from, to), on any link. Newest first. */
export async function listHistory(
  db: Db,
  ownerId: string,
  from: Instant,
  to: Instant,
  now: Instant,
): Promise<HistoryRun[]> {
  const until = Math.min(to, now + UNDER_WAY_MS);
  const row = await findMattress(db, 'ownerId', ownerId);
  const mattress = row && isLinked(row) ? row : null;
  const unrecorded = mattress
    ? listUnrecordedRuns(mattress, await listSchedules(db, ownerId), from, until)
    : [];
  const { asked, events } = await listStoredRuns(db, ownerId, from, until);
  const reported = events.map((event) => ({ ...event, hasStarted: event.kind !== 'missed' }));
  const lines = buildHistory([...unrecorded, ...asked], reported, runningOn(mattress, now), now);
  return lines.map(toHistoryRun);
}

export async function getHistory(
  context: Context,
  ownerId: string,
  range: { from?: string; to?: string },
): Promise<{ runs: HistoryRun[] }> {
  const now = context.now();
  const end = range.to ? Date.parse(range.to) : now;
  const from = range.from ? Date.parse(range.from) : end - DEFAULT_DAYS * DAY_MS;
  if (end < from || end - from > MAX_HISTORY_DAYS * DAY_MS) {
    throw invalidField(
      'from',
      `must be 0 to ${MAX_HISTORY_DAYS} days before \`to\`, or before now`,
    );
  }
  const to = range.to ? end : Infinity;
  return { runs: await context.readSnapshot((db) => listHistory(db, ownerId, from, to, now)) };
}

export async function getEvents({ db }: Context, ownerId: string): Promise<ScheduleHistory> {
  const { linkId } = requireLinked(await findMattress(db, 'ownerId', ownerId));
  const rows = await listEvents(db, linkId, SHOWN_EVENTS);
  return { events: rows.map((row) => ({ ...row, at: toIso(row.at) })) };
}
