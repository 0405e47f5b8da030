import type { LocalDate } from '@smart-mattress/domain';
import { useIsFocused } from 'expo-router';
import { useDeferredValue, useEffect, useState } from 'react';

import { useIsForeground } from '@/hooks/useIsForeground';
import { usePreferences, type SavingsSeen } from '@/store/preferences';

import { newsSince, seenBeforeFirstVisit, seenOf, type SavingsNews } from './savingsNews';
import type { Savings } from './useSavings';

const NO_NEWS: SavingsNews = { points: 0, nights: [], reachedWish: undefined };

/** What is new since the last visit. It stays marked for this visit only. */
export function useSavingsNews(savings: Savings | undefined, lastNight: LocalDate): SavingsNews {
  const isFocused = useIsFocused();
  const isLooking = useIsForeground() && isFocused;
  const seen = usePreferences((preferences) => preferences.savingsSeen);
  const [beforeVisit, setBeforeVisit] = useState<SavingsSeen | null>(null);
  if (isLooking && savings && !beforeVisit) {
    setBeforeVisit(seen ?? seenBeforeFirstVisit(savings, lastNight));
  }
  // The screen that opens over this one need not wait for the marks to be cleared.
  const wasLooking = useDeferredValue(isLooking);
  if (!isLooking && !wasLooking && beforeVisit) setBeforeVisit(null);

  useEffect(() => {
    if (!isLooking || !savings) return;
    usePreferences.setState(({ savingsSeen }) => ({ savingsSeen: seenOf(savings, savingsSeen) }));
  }, [isLooking, savings]);

  return beforeVisit && savings ? newsSince(beforeVisit, savings) : NO_NEWS;
}
