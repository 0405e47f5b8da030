import { comparePlans, isSameAway, nextOfType, SECOND_MS } from '@smart-mattress/domain';
import type { Occurrence } from '@smart-mattress/domain';
import { useEffect, useState } from 'react';

import { useReachability } from '@/hooks/useReachability';
import { useUnsentEdits } from '@/hooks/useUnsentEdits';

import type { Plans } from './usePlans';

/** With everyone online a change lands within this, and a warning would only flash. */
const GRACE_MS = 3 * SECOND_MS;

interface Differences {
  /** The next alarm and the next warm-up, where the mattress will not run them. */
  missing: Occurrence[];
  /** What it will do although it is no longer wanted. */
  leftOver: Occurrence[];
  nextHeldAlarm: Occurrence | null;
  /** The zone that it still keeps, if that is not the current one. */
  oldZone: string | null;
  hasOldAway: boolean;
}

export interface Mismatch extends Differences {
  cause: 'onPhone' | 'mattressOffline' | 'unconfirmed';
}

function differencesOf({ wanted, held, heldSettings, mattress, now }: Plans): Differences | null {
  const difference = comparePlans(wanted, held, now);
  const missing = difference.missing.filter(
    ({ type, at }) => nextOfType(wanted, type, now)?.at === at,
  );
  const { leftOver } = difference;
  const { timeZone, away } = heldSettings ?? mattress;
  const oldZone = timeZone === mattress.timeZone ? null : timeZone;
  const hasOldAway = !isSameAway(away, mattress.away);
  if (missing.length + leftOver.length === 0 && oldZone === null && !hasOldAway) return null;
  return { missing, leftOver, nextHeldAlarm: nextOfType(held, 'alarm', now), oldZone, hasOldAway };
}

function useHasLasted(isTrue: boolean): boolean {
  const [hasLasted, setHasLasted] = useState(false);
  useEffect(() => {
    if (!isTrue) return;
    const timer = setTimeout(() => setHasLasted(true), GRACE_MS);
    return () => {
      clearTimeout(timer);
      setHasLasted(false);
    };
  }, [isTrue]);
  return hasLasted;
}

/** How what the mattress will do differs from what the sleeper asked for; null when it does not. */
export function useMismatch(plans: Plans): Mismatch | null {
  const differences = differencesOf(plans);
  const hasLasted = useHasLasted(differences !== null);
  const isPhoneOnline = useReachability() === 'online';
  const hasUnsentEdits = useUnsentEdits() > 0;
  const { mattress, items } = plans;
  const isOnItsWay =
    isPhoneOnline && mattress.online && items.every(({ state }) => state !== 'error');
  if (!differences || (isOnItsWay && !hasLasted)) return null;
  if (hasUnsentEdits) return { ...differences, cause: 'onPhone' };
  return { ...differences, cause: mattress.online ? 'unconfirmed' : 'mattressOffline' };
}
