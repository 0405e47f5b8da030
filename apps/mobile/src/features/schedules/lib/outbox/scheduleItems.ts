import type { PlannedSchedule, Schedule } from '@smart-mattress/contract';
import { holdsEveryRunField } from '@smart-mattress/domain';
import type { IdentifiedSchedule, Instant, SyncState, UtcOffsets } from '@smart-mattress/domain';

import type { EditRefusal } from '@/storage/outbox';

import type { ScheduleEdit } from './edits';

/**
 * `waiting`: not sent yet. `refused`: the server would not take it. `unsupported`: the mattress has
 * it, but without fields that its firmware does not know. The rest are the server's.
 */
export type ItemState = SyncState | 'waiting' | 'refused' | 'unsupported';

/** A schedule as this phone last left it. */
export interface ScheduleItem extends IdentifiedSchedule {
  /** The server's revision that these fields build on. */
  revision: number;
  state: ItemState;
  refusal: EditRefusal | null;
  /** As the server has it. */
  saved: Schedule | null;
}

/** The server's list with one link's queued edits laid over it, by time. */
export function scheduleItems(
  schedules: readonly Schedule[],
  edits: readonly ScheduleEdit[],
  linkId: string,
): ScheduleItem[] {
  const items = new Map<string, ScheduleItem>();
  for (const saved of schedules) {
    items.set(saved.id, { state: saved.syncState, refusal: null, saved, ...saved });
  }
  for (const edit of edits.filter((each) => each.linkId === linkId)) {
    const { scheduleId: id, fields, base: revision, refusal = null } = edit;
    const saved = schedules.find((schedule) => schedule.id === id) ?? null;
    const state = refusal ? 'refused' : 'waiting';
    if (fields) items.set(id, { id, revision, state, refusal, saved, ...fields });
    else if (!refusal) items.delete(id);
  }
  return [...items.values()].sort((a, b) => (a.time + a.id < b.time + b.id ? -1 : 1));
}

/** Such an item would otherwise read as pending for ever. */
export function markUnsupported(
  item: ScheduleItem,
  held: readonly PlannedSchedule[],
  offsets: UtcOffsets,
  now: Instant,
): ScheduleItem {
  const copy = held.find(({ id, revision }) => id === item.id && revision === item.revision);
  const isUnsupported =
    item.state === 'pending' && copy && !holdsEveryRunField(item, copy, offsets, now);
  return isUnsupported ? { ...item, state: 'unsupported' } : item;
}

/** What the server will have once the queue is sent: a refused edit changes nothing. */
export function intendedSchedules(items: readonly ScheduleItem[]): IdentifiedSchedule[] {
  return items.flatMap((item): IdentifiedSchedule | [] =>
    item.state === 'refused' ? (item.saved ?? []) : item,
  );
}
