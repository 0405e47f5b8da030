import type { SyncRequest } from '@smart-mattress/contract';
import type { Instant } from '@smart-mattress/domain';

import type { Db, MattressRow, Trx } from '../db/schema';
import { adoptHeldPlan } from '../devices/adoptHeldPlan';
import { freeMattress, unlink } from '../devices/linkChanges';
import { EMPTY_REPORT, isLinked, type PlanReport } from '../mattresses/mattress';
import { followsLostLinkChange, parsePlanVersion } from '../mattresses/planVersion';
import { findMattress, updateMattress } from '../mattresses/queries';
import { hasPlanChange } from '../mattresses/timelineQueries';
import { recordAllRuns } from '../schedules/askedRuns';

/** Whether the held plan is from after the backup that the database was restored from. */
export async function isControllerAhead(
  db: Db,
  mattress: MattressRow,
  heldVersion: string | undefined,
): Promise<boolean> {
  const plan = parsePlanVersion(heldVersion);
  if (followsLostLinkChange(plan, mattress)) return true;
  if (!plan.linkId || plan.linkId !== mattress.linkId || plan.lastChange.seq === 0) return false;
  return !(await hasPlanChange(db, plan.linkId, plan.lastChange));
}

/** Catches up with a controller that is ahead, and gives the mattress as it then is. */
export async function recoverFromController(
  trx: Trx,
  stored: MattressRow,
  { held, refused }: SyncRequest,
  now: Instant,
): Promise<MattressRow> {
  if (!held || !(await isControllerAhead(trx, stored, held.version))) return stored;
  const plan = parsePlanVersion(held.version);
  if (!isLinked(stored) || followsLostLinkChange(plan, stored)) {
    // Either way it gets a new pairing code, since someone has seen the one in the backup.
    await (isLinked(stored) ? unlink(trx, stored, 'released', now) : freeMattress(trx, stored.id));
    const report = plan.linkId
      ? JSON.stringify({ held, refused } satisfies PlanReport)
      : EMPTY_REPORT;
    await updateMattress(trx, stored.id, { linkCount: plan.linkCount, report });
    return (await findMattress(trx, 'id', stored.id))!;
  }

  // What was asked for since the backup is unknown, so the history must not work it out.
  await recordAllRuns(
    trx,
    stored,
    Math.min(now, Math.max(stored.lastSeenAt ?? 0, stored.askedRunsUntil ?? 0)),
  );
  await updateMattress(trx, stored.id, { askedRunsUntil: now });
  return adoptHeldPlan(trx, { ...stored, askedRunsUntil: now }, { held, refused }, now);
}
