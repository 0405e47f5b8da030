import { useEffect, useState } from 'react';

import { useHasUnsentPlanEdits } from '@/hooks/useOutbox';
import { useReachability } from '@/hooks/useReachability';

import { findDifferences, GRACE_MS, type Differences } from './findDifferences';
import type { Plans } from './plansOf';

export interface Mismatch extends Differences {
  cause: 'onPhone' | 'mattressOffline' | 'unconfirmed' | 'unsupported';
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
export function useMismatch(plans: Plans | null): Mismatch | null {
  const differences = plans && findDifferences(plans);
  const hasLasted = useHasLasted(differences !== null);
  const isPhoneOnline = useReachability() === 'online';
  const hasUnsentEdits = useHasUnsentPlanEdits();
  if (!plans || !differences) return null;

  const { mattress, items } = plans;
  const isUnsupported = [...differences.missing, ...differences.leftOver].some((run) =>
    items.some(({ id, state }) => id === run.scheduleId && state === 'unsupported'),
  );
  const isOnItsWay =
    isPhoneOnline &&
    mattress.online &&
    !isUnsupported &&
    items.every(({ state }) => state !== 'error');
  if (isOnItsWay && !hasLasted) return null;
  if (hasUnsentEdits) return { ...differences, cause: 'onPhone' };
  if (isUnsupported) return { ...differences, cause: 'unsupported' };
  return { ...differences, cause: mattress.online ? 'unconfirmed' : 'mattressOffline' };
}
