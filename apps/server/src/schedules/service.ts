import { randomUUID } from 'node:crypto';

import type {
  Schedule,
  scheduleCreate,
  ScheduleList,
  scheduleUpdate,
  upcomingAnswer,
} from '@smart-mattress/contract';
import {
  BLANK_SCHEDULE,
  DAY_MS,
  findDisplaced,
  findRefusal,
  isActive,
  listOccurrences,
  nextActiveFrom,
  syncStateOf,
  toIso,
  toStoredFields,
} from '@smart-mattress/domain';
import type { IdentifiedSchedule, Instant } from '@smart-mattress/domain';
import type { z } from 'zod';

import { ApiError, invalidField } from '../ApiError';
import { calendarAt, calendarBetween, withAway } from '../calendar/calendar';
import type { Context } from '../context';
import type { Trx } from '../db/schema';
import { awayOf, NOTHING_REPORTED, reportOf, requireLinked } from '../mattresses/mattress';
import type { PlanReport } from '../mattresses/mattress';
import { mayBeRestored } from '../mattresses/mayBeRestored';
import { findMattress } from '../mattresses/queries';
import { recordPlanChange } from '../mattresses/recordPlanChange';
import { recordRunsOf } from './askedRuns';
import {
  isDeleted,
  itemsOf,
  listSchedules,
  lockSchedules,
  insertEditId,
  deleteForGood,
  upsertSchedule,
  readSchedulesWithMattress,
  type SavedSchedule,
  type PlanColumns,
} from './queries';
import { toRefusalError } from './refusalErrors';

const MAX_UPCOMING_DAYS = 400;
/** A revision must fit 32 bits, or the controller's every call is refused. This leaves room to grow. */
const MAX_TAKEN_REVISION = 2 ** 30;

function toSchedule(
  { item, updatedAt }: SavedSchedule,
  mattress: PlanColumns,
  now: Instant,
  report: PlanReport = reportOf(mattress),
): Schedule {
  const { id: deviceId, timeZone } = mattress;
  const { utcOffsets } = calendarAt(timeZone, now);
  const settings = { timeZone, utcOffsets, away: awayOf(mattress) };
  const { syncState, syncError } = syncStateOf(item, settings, report, now);
  // Not a spread: on Node 20, adding fields after one is the slowest step of a read.
  return Object.assign({}, item, {
    enabled: isActive(item, utcOffsets, now),
    deviceId,
    syncState,
    syncError,
    updatedAt: toIso(updatedAt),
  });
}

function checkFieldsAgree({ type, days, dates, wakeWindowMin }: IdentifiedSchedule): void {
  if (days.length > 0 && dates.length > 0) {
    throw invalidField('dates', 'must be empty for a schedule that has `days`');
  }
  if (type === 'heater' && wakeWindowMin > 0) {
    throw invalidField('wakeWindowMin', 'must be 0 for a heater timer');
  }
}

/** The caller holds the mattress's lock, so `all` cannot change under the check. */
async function save(
  trx: Trx,
  mattress: PlanColumns,
  all: SavedSchedule[],
  edit: IdentifiedSchedule & { editedAt?: string; revision?: number },
  now: Instant,
): Promise<Schedule> {
  checkFieldsAgree(edit);
  const calendar = withAway(calendarAt(mattress.timeZone, now), awayOf(mattress));
  const draft = { id: edit.id, ...toStoredFields(edit, calendar.utcOffsets, now) };
  const refusal = findRefusal(draft, itemsOf(all), calendar.utcOffsets, now);
  if (refusal) throw toRefusalError(refusal, draft.type);

  const stored = itemsOf(all).find(({ id }) => id === draft.id);
  const editedAt = edit.editedAt ? Math.min(now, Date.parse(edit.editedAt)) : now;
  const activeFrom = stored?.activeFrom
    ? nextActiveFrom(Date.parse(stored.activeFrom), stored, draft, calendar, editedAt)
    : editedAt;
  const revision = (edit.revision ?? 0) + 1;
  const saved = { item: { revision, activeFrom: toIso(activeFrom), ...draft }, updatedAt: now };
  await recordRunsOf(trx, mattress, all, draft.id, editedAt);
  await upsertSchedule(trx, mattress.ownerId, saved);
  await recordPlanChange(trx, mattress, { kind: 'scheduleSaved', schedule: saved.item }, now);
  // No controller has been given this revision yet.
  return toSchedule(saved, mattress, now, NOTHING_REPORTED);
}

async function remove(
  trx: Trx,
  mattress: PlanColumns,
  all: SavedSchedule[],
  id: string,
  now: Instant,
): Promise<void> {
  await recordRunsOf(trx, mattress, all, id, now);
  await deleteForGood(trx, mattress, id);
  const schedule = itemsOf(all).find((item) => item.id === id);
  if (schedule) await recordPlanChange(trx, mattress, { kind: 'scheduleDeleted', schedule }, now);
}

function staleEdit(): ApiError {
  return new ApiError('stale_edit', 'This schedule was changed elsewhere');
}

async function refuseIfDeleted(trx: Trx, ownerId: string, id: string): Promise<void> {
  if (await isDeleted(trx, ownerId, id)) throw new ApiError('deleted', 'This schedule was deleted');
}

export async function getSchedules(context: Context, ownerId: string): Promise<ScheduleList> {
  const { mattress: row, all } = await readSchedulesWithMattress(context.db, ownerId);
  const mattress = requireLinked(row);
  const now = context.now();
  const report = reportOf(mattress);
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
  { id = randomUUID(), linkId, editId, ...fields }: z.output<typeof scheduleCreate>,
): Promise<{ saved: Schedule; isNew: boolean }> {
  return write(async (trx) => {
    // Noted apart from a PUT's, since the phone may send the same edit again as a change.
    const edit = { ownerId, scheduleId: id, editId: editId ? `add ${editId}` : null };
    const { mattress: locked, all, isRepeat } = await lockSchedules(trx, edit);
    const mattress = requireLinked(locked, linkId);
    const stored = all.find(({ item }) => item.id === id);
    // Not a repeat: a late copy of an earlier try made the schedule, and it has been changed since.
    const isChanged = stored !== undefined && stored.item.revision > 1;
    if (isChanged && editId && !isRepeat) throw staleEdit();
    if (stored) return { saved: toSchedule(stored, mattress, now()), isNew: false };
    await refuseIfDeleted(trx, ownerId, id);
    await insertEditId(trx, edit);
    const { utcOffsets } = calendarAt(mattress.timeZone, now());
    const displaced = findDisplaced(fields, itemsOf(all), utcOffsets, now());
    const others = all.filter(({ item }) => item !== displaced);
    const saved = await save(trx, mattress, others, { id, ...fields }, now());
    if (displaced) await remove(trx, mattress, all, displaced.id, now());
    return { saved, isNew: true };
  });
}

export function updateSchedule(
  { write, now, startedAt }: Context,
  ownerId: string,
  id: string,
  { linkId, revision, editId, ...fields }: z.output<typeof scheduleUpdate>,
): Promise<Schedule> {
  return write(async (trx) => {
    const edit = { ownerId, scheduleId: id, editId: editId ?? null };
    const { mattress: locked, all, isRepeat } = await lockSchedules(trx, edit);
    const mattress = requireLinked(locked, linkId);
    const stored = all.find(({ item }) => item.id === id);
    if (!stored) await refuseIfDeleted(trx, ownerId, id);
    else if (isRepeat) return toSchedule(stored, mattress, now());
    // After a restore, the phone may have seen a revision that the mattress has yet to bring back.
    const mayBeLost =
      mayBeRestored(mattress, startedAt) && revision && revision <= MAX_TAKEN_REVISION;
    const isAhead = mayBeLost && revision > (stored?.item.revision ?? 0);
    const base = isAhead ? { ...BLANK_SCHEDULE, id, ...stored?.item, revision } : stored?.item;
    if (!base) throw new ApiError('not_found', 'No such schedule');
    if (revision !== undefined && revision !== base.revision) throw staleEdit();
    await insertEditId(trx, edit);
    // An alarm that becomes a heater timer cannot keep its wake window.
    const kept = fields.type === 'heater' ? { ...base, wakeWindowMin: 0 as const } : base;
    return save(trx, mattress, all, { ...kept, ...fields }, now());
  });
}

export function deleteSchedule(
  { write, now }: Context,
  ownerId: string,
  id: string,
): Promise<void> {
  return write(async (trx) => {
    const { mattress, all } = await lockSchedules(trx, { ownerId, scheduleId: id, editId: null });
    await remove(trx, requireLinked(mattress), all, id, now());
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
    withAway(calendar, awayOf(mattress)),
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
