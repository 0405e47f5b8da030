import type { HeldPlan, PlannedSchedule } from '@smart-mattress/contract';
import type { Instant } from '@smart-mattress/domain';

import { announce } from '../changes/announce';
import type { Trx } from '../db/schema';
import { wakeOnCommit } from '../db/store';
import type { LinkedMattress } from './mattress';
import { insertPlanChange } from './timelineQueries';

export type PlanChange =
  | {
      kind: 'scheduleSaved' | 'scheduleDeleted' | 'scheduleNotRecovered';
      schedule: PlannedSchedule;
    }
  | ({ kind: 'settingsChanged' } & Pick<HeldPlan, 'timeZone' | 'away'>)
  | { kind: 'planRecovered' };

/** Keeps the change for support's timeline, and tells the phones and the controller of it. */
export function recordPlanChange(
  trx: Trx,
  { id, ownerId, linkId }: Pick<LinkedMattress, 'id' | 'ownerId' | 'linkId'>,
  change: PlanChange,
  at: Instant,
  seq: number | null = null,
): Promise<void> {
  announce(trx, ownerId, ['schedules']);
  wakeOnCommit(trx, id);
  return insertPlanChange(trx, { linkId, at: Math.floor(at), change: JSON.stringify(change), seq });
}
