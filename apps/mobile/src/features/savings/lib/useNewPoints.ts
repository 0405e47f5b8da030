import type { Ledger } from '@smart-mattress/domain';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useIsForeground } from '@/hooks/useIsForeground';
import { usePreferences, type SavingsSeen } from '@/store/preferences';

import { newSince, seenOf, type NewPoints } from './newPoints';

const NOTHING_NEW: NewPoints = { points: 0, nights: [] };

/** What is new since the last visit, and nothing on the first. It stays marked for this visit only. */
export function useNewPoints(ledger: Ledger | undefined): NewPoints {
  const isFocused = useIsFocused();
  const isLooking = useIsForeground() && isFocused;
  const seen = usePreferences((preferences) => preferences.savingsSeen);
  const [beforeVisit, setBeforeVisit] = useState<SavingsSeen | null>(null);
  if (isLooking && seen && !beforeVisit) setBeforeVisit(seen);
  if (!isLooking && beforeVisit) setBeforeVisit(null);

  useEffect(() => {
    if (isLooking && ledger) usePreferences.setState({ savingsSeen: seenOf(ledger) });
  }, [isLooking, ledger]);

  return beforeVisit && ledger ? newSince(beforeVisit, ledger) : NOTHING_NEW;
}
