import type { HeldPlan, RefusedItem } from '@smart-mattress/contract';
import { findRefusal, type Instant } from '@smart-mattress/domain';

import { calendarAt } from '../calendar/calendar';
import type { Trx } from '../db/schema';
import type { LinkedMattress } from '../mattresses/mattress';
import { parsePlanVersion } from '../mattresses/planVersion';
import { recordPlanChange, type PlanChange } from '../mattresses/recordPlanChange';
import { listPlanChanges } from '../mattresses/timelineQueries';
import {
  deleteForGood,
  itemsOf,
  listSchedules,
  undeleteId,
  upsertSchedule,
} from '../schedules/queries';
import { hasSettings, saveSettings } from './saveSettings';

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
    // Older firmware drops fields, so its copy is taken only if it is a later revision.
    const item =
      saved.find(({ id, revision }) => id === heldItem.id && revision >= heldItem.revision) ??
      heldItem;
    if (findRefusal(item, plan, utcOffsets, now)) {
      await recordPlanChange(trx, mattress, { kind: 'scheduleNotRecovered', schedule: item }, now);
      continue;
    }
    plan.push(item);
    await undeleteId(trx, ownerId, item.id);
    await upsertSchedule(trx, ownerId, { item, updatedAt: now });
  }
  for (const { id } of saved) {
    if (!plan.some((item) => item.id === id)) await deleteForGood(trx, mattress, id);
  }
  return mattress;
}
