import {
  comparePlans,
  isSameAway,
  nextOfType,
  SECOND_MS,
  type Occurrence,
  type SchedulePlan,
} from '@smart-mattress/domain';

import type { Plans } from './plansOf';

/** While phone and mattress are online a change arrives within this time, so a warning waits. */
export const GRACE_MS = 3 * SECOND_MS;

export interface Differences {
  /** The next alarm and the next warm-up, if the mattress will not run them. */
  missing: Occurrence[];
  /** Runs that the mattress still holds, though they are no longer wanted. */
  leftOver: Occurrence[];
  nextHeldAlarm: Occurrence | null;
  /** The time zone that the mattress holds, if that is not the current one. */
  oldZone: string | null;
  hasOldAway: boolean;
}

/** Compares the wanted plan with the one that the mattress holds. Null when they agree. */
export function findDifferences({
  items,
  wanted,
  held,
  heldSettings,
  mattress,
  now,
}: Plans): Differences | null {
  const { timeZone, away } = heldSettings ?? mattress;
  const oldZone = timeZone === mattress.timeZone ? null : timeZone;
  const hasOldAway = !isSameAway(away, mattress.away);
  // Under the same settings a synced schedule runs alike in both plans, and need not be compared.
  const synced = oldZone || hasOldAway ? [] : items.filter(({ state }) => state === 'synced');
  const withoutSynced = (plan: SchedulePlan): SchedulePlan => ({
    ...plan,
    schedules: plan.schedules.filter(({ id }) => !synced.some((item) => item.id === id)),
  });
  const difference = comparePlans(withoutSynced(wanted), withoutSynced(held), now);
  const missing = difference.missing.filter(
    ({ type, at }) => nextOfType(wanted, type, now)?.at === at,
  );
  const { leftOver } = difference;
  if (missing.length + leftOver.length === 0 && oldZone === null && !hasOldAway) return null;
  return { missing, leftOver, nextHeldAlarm: nextOfType(held, 'alarm', now), oldZone, hasOldAway };
}
