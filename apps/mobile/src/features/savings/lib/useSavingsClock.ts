import { shiftDate, nightOf, toWallTime } from '@smart-mattress/domain';
import type { LocalDate, StreakMoment, WallTime } from '@smart-mattress/domain';

import { useLastNight } from '@/hooks/useLastNight';
import { useMattress } from '@/hooks/useMattress';
import { useNightSync } from '@/hooks/useNightIndex';
import { useNow } from '@/hooks/useNow';
import { usePreferences } from '@/store/preferences';

export interface SavingsClock extends StreakMoment {
  today: LocalDate;
  /** When the phone last had all of the server's nights; null if it never has. */
  refreshedAt: WallTime | null;
}

/** All that Savings takes from the date, in the mattress's zone. */
export function useSavingsClock(): SavingsClock {
  const now = useNow();
  const { utcOffsets, lastSeenAt } = useMattress();
  const { dataUpdatedAt } = useNightSync();
  const hasSynced = dataUpdatedAt > 0;
  const refreshed = dataUpdatedAt + usePreferences((preferences) => preferences.clockSkew);
  // A night can be waiting on the mattress, or on the server for a phone that is offline.
  const heard = hasSynced && lastSeenAt ? Math.min(Date.parse(lastSeenAt), refreshed) : null;
  const today = toWallTime(utcOffsets, now).date;
  const lastNight = useLastNight()?.date ?? shiftDate(today, -1);
  return {
    today,
    lastNight,
    heardOn: heard === null ? null : nightOf(heard, utcOffsets),
    refreshedAt: hasSynced ? toWallTime(utcOffsets, refreshed) : null,
  };
}
