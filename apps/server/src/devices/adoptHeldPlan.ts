import type { HeldPlan, PlannedSchedule, RefusedItem } from '@smart-mattress/contract';
import { findRefusal, type Instant } from '@smart-mattress/domain';

import { calendarAt } from '../calendar/calendar';
import type { Trx } from '../db/schema';
import type { LinkedMattress } from '../mattresses/mattress';
import { parsePlanVersion } from '../mattresses/planVersion';
import { recordPlanChange, type PlanChange } from '../mattresses/recordPlanChange';
import { listPlanChanges } from '../mattresses/timelineQueries';
import {
  deleteForGood,
  isDeleted,
  itemsOf,
  listSchedules,
  upsertSchedule,
} from '../schedules/queries';
import { hasSettings, saveSettings } from './saveSettings';

/** The later revision. The first release's firmware drops `activeFrom` and the fields taken below. */
function mergeRevisions(held: PlannedSchedule, saved?: PlannedSchedule): PlannedSchedule {
  if (saved && saved.revision >= held.revision) return saved;
  if (held.activeFrom || saved?.type !== held.type) return held;
  const { label, wakeWindowMin, moves, keptHolidays } = saved;
  const isDated = held.days.length === 0 && held.onceOn === null;
  return { ...held, label, wakeWindowMin, moves, keptHolidays, dates: isDated ? saved.dates : [] };
}

/**
 * Takes over a plan that a restore has lost and the controller still holds. What the member has
 * changed since the restore is newer still, and stays.
 */
export async function adoptHeldPlan(
  trx: Trx,
  stored: LinkedMattress,
  { held, refused }: { held: HeldPlan; refused: RefusedItem[] },
  now: Instant,
): Promise<LinkedMattress> {
  const { ownerId, linkId } = stored;
  const { seq, at } = parsePlanVersion(held.version).lastChange;
  const newer = (await listPlanChanges(trx, linkId, at)).map((row): PlanChange =>
    JSON.parse(row.change),
  );
  await recordPlanChange(trx, stored, { kind: 'planRecovered' }, at, seq);

  const keepsSettings =
    hasSettings(stored, held) || newer.some(({ kind }) => kind === 'settingsChanged');
  const mattress = keepsSettings ? stored : await saveSettings(trx, stored, held, at);

  const editedIds = newer.flatMap((change) => ('schedule' in change ? change.schedule.id : []));
  const saved = itemsOf(await listSchedules(trx, ownerId));
  const heldItems = held.schedules.filter(({ id }) => !editedIds.includes(id));
  // A schedule that the controller refused is missing from its plan without having been deleted.
  const keptIds = [...editedIds, ...refused.map(({ id }) => id)];
  const notHeld = saved.filter(({ id }) => !heldItems.some((item) => item.id === id));
  const plan = notHeld.filter(({ id }) => keptIds.includes(id));
  const { utcOffsets } = calendarAt(mattress.timeZone, now);
  for (const heldItem of heldItems) {
    // Deleting a schedule that the backup lacks records no change, only its id.
    if (await isDeleted(trx, ownerId, heldItem.id)) continue;
    const savedItem = saved.find(({ id }) => id === heldItem.id);
    const item = mergeRevisions(heldItem, savedItem);
    if (findRefusal(item, plan, utcOffsets, now)) {
      await recordPlanChange(trx, mattress, { kind: 'scheduleNotRecovered', schedule: item }, now);
      continue;
    }
    plan.push(item);
    await upsertSchedule(trx, ownerId, { item, updatedAt: now });
  }
  for (const { id } of saved) {
    if (!plan.some((item) => item.id === id)) await deleteForGood(trx, mattress, id);
  }
  return mattress;
}
