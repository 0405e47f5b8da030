import { randomUUID } from 'node:crypto';

import type {
  PlannedSchedule,
  Schedule,
  scheduleCreate,
  ScheduleList,
  scheduleUpdate,
  upcomingAnswer,
} from '@smart-mattress/contract';
import {
  DAY_MS,
  findRefusal,
  HEATER_RUN_MIN,
  isActive,
  listOccurrences,
  MAX_SCHEDULES_PER_TYPE,
  onceOnOf,
  syncStateOf,
  toIso,
} from '@smart-mattress/domain';
import type { Instant, ScheduleFields, ScheduleRefusal } from '@smart-mattress/domain';
import type { z } from 'zod';

import { ApiError, invalidField } from '../ApiError';
import { calendarAt, calendarBetween } from '../calendar/calendar';
import { announce } from '../changes/announce';
import type { Context } from '../context';
import type { Trx } from '../db/schema';
import { wakeOnCommit } from '../db/store';
import {
  awayOf,
  requireLinked,
  type LinkedMattress,
  type PlanReport,
} from '../mattresses/mattress';
import { findMattress, lockMattress } from '../mattresses/queries';
import {
  isDeleted,
  itemsOf,
  listSchedules,
  insertEditId,
  deleteForGood,
  upsertSchedule,
  type SavedSchedule,
} from './queries';

const MAX_UPCOMING_DAYS = 400;
const TYPE_NAMES = { alarm: 'alarm', heater: 'heater timer' };

function toSchedule(
  { item, updatedAt }: SavedSchedule,
  mattress: LinkedMattress,
  now: Instant,
  report: PlanReport = JSON.parse(mattress.report),
): Schedule {
  const { id: deviceId, timeZone } = mattress;
  const { syncState, syncError } = syncStateOf(item, { timeZone, away: awayOf(mattress) }, report);
  // Not a spread: on Node 20, adding fields after one is the slowest step of a read.
  return Object.assign({}, item, {
    enabled: isActive(item, calendarAt(timeZone, now).utcOffsets, now),
    deviceId,
    syncState,
    syncError,
    updatedAt: toIso(updatedAt),
  });
}

function toError(refusal: ScheduleRefusal, { type }: ScheduleFields): ApiError {
  if (refusal.code === 'schedule_limit') {
    return new ApiError(
      refusal.code,
      `The limit is ${MAX_SCHEDULES_PER_TYPE} ${TYPE_NAMES[type]}s`,
    );
  }
  const { code, other } = refusal;
  const reason =
    code === 'schedule_duplicate'
      ? 'they share a time and a day'
      : `an alarm would ring during the ${HEATER_RUN_MIN} minutes of heat`;
  return new ApiError(
    code,
    `This clashes with the ${other.time} ${TYPE_NAMES[other.type]}: ${reason}`,
    { otherId: other.id },
  );
}

async function announcePlanChange(trx: Trx, mattress: LinkedMattress): Promise<void> {
  await announce(trx, mattress.ownerId, ['schedules']);
  wakeOnCommit(trx, mattress.id);
}

/** The caller holds the mattress's lock, so `all` cannot change under the check. */
async function save(
  trx: Trx,
  mattress: LinkedMattress,
  all: SavedSchedule[],
  draft: PlannedSchedule,
  now: Instant,
): Promise<Schedule> {
  const { utcOffsets } = calendarAt(mattress.timeZone, now);
  const onceOn = onceOnOf(draft, utcOffsets, now);
  const saved = { item: { ...draft, onceOn }, updatedAt: now };
  const refusal = findRefusal(saved.item, itemsOf(all), utcOffsets, now);
  if (refusal) throw toError(refusal, draft);
  await upsertSchedule(trx, mattress.ownerId, saved);
  await announcePlanChange(trx, mattress);
  return toSchedule(saved, mattress, now);
}

async function refuseIfDeleted(trx: Trx, ownerId: string, id: string): Promise<void> {
  if (await isDeleted(trx, ownerId, id)) throw new ApiError('deleted', 'This schedule was deleted');
}

export async function getSchedules(context: Context, ownerId: string): Promise<ScheduleList> {
  const mattress = requireLinked(await findMattress(context.db, 'ownerId', ownerId));
  const all = await listSchedules(context.db, ownerId);
  const now = context.now();
  const report: PlanReport = JSON.parse(mattress.report);
  const { held } = report;
  return {
    schedules: all.map((saved) => toSchedule(saved, mattress, now, report)),
    held: held?.schedules ?? [],
    heldSettings: held && {
      timeZone: held.timeZone,
      utcOffsets: calendarAt(held.timeZone, now).utcOffsets,
      away: held.away,
    },
  };
}

export function createSchedule(
  { write, now }: Context,
  ownerId: string,
  { id = randomUUID(), linkId, ...fields }: z.output<typeof scheduleCreate>,
): Promise<{ saved: Schedule; isNew: boolean }> {
  return write(async (trx) => {
    const mattress = requireLinked(await lockMattress(trx, 'ownerId', ownerId), linkId);
    const all = await listSchedules(trx, ownerId);
    const stored = all.find(({ item }) => item.id === id);
    if (stored) return { saved: toSchedule(stored, mattress, now()), isNew: false };
    await refuseIfDeleted(trx, ownerId, id);
    const draft = { id, ...fields, revision: 1 };
    return { saved: await save(trx, mattress, all, draft, now()), isNew: true };
  });
}

export function updateSchedule(
  { write, now }: Context,
  ownerId: string,
  id: string,
  { linkId, revision, editId, ...fields }: z.output<typeof scheduleUpdate>,
): Promise<Schedule> {
  return write(async (trx) => {
    const mattress = requireLinked(await lockMattress(trx, 'ownerId', ownerId), linkId);
    const all = await listSchedules(trx, ownerId);
    const stored = all.find(({ item }) => item.id === id);
    if (!stored) {
      await refuseIfDeleted(trx, ownerId, id);
      throw new ApiError('not_found', 'No such schedule');
    }
    if (editId && !(await insertEditId(trx, ownerId, id, editId)))
      return toSchedule(stored, mattress, now());
    if (revision !== undefined && revision !== stored.item.revision) {
      throw new ApiError('stale_edit', 'This schedule was changed elsewhere');
    }
    return save(
      trx,
      mattress,
      all,
      {
        id,
        ...fields,
        revision: stored.item.revision + 1,
      },
      now(),
    );
  });
}

export function deleteSchedule({ write }: Context, ownerId: string, id: string): Promise<void> {
  return write(async (trx) => {
    const mattress = requireLinked(await lockMattress(trx, 'ownerId', ownerId));
    if (await deleteForGood(trx, mattress, id)) await announcePlanChange(trx, mattress);
  });
}

export async function getUpcoming(
  { db }: Context,
  ownerId: string,
  from: Instant,
  to: Instant,
): Promise<z.output<typeof upcomingAnswer>> {
  if (to < from || to - from > MAX_UPCOMING_DAYS * DAY_MS) {
    throw invalidField('to', `must be 0 to ${MAX_UPCOMING_DAYS} days after \`from\``);
  }
  const mattress = requireLinked(await findMattress(db, 'ownerId', ownerId));
  // Wider than asked, since local dates run up to a day either side of UTC's.
  const calendar = calendarBetween(mattress.timeZone, from - 2 * DAY_MS, to + 2 * DAY_MS);
  const all = listOccurrences(
    itemsOf(await listSchedules(db, ownerId)),
    { ...calendar, away: awayOf(mattress) },
    from,
    to,
  );
  return {
    occurrences: all
      .filter(({ skip }) => skip === null)
      .map(({ scheduleId, type, at, startsAt }) => ({
        scheduleId,
        type,
        at: toIso(at),
        startsAt: toIso(startsAt),
      })),
  };
}
