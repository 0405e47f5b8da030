import { overNightAt, shiftDate, toWallTime } from '@smart-mattress/domain';
import type { LocalDate, WallTime } from '@smart-mattress/domain';

import { useLastNight } from '@/hooks/useLastNight';
import { useMattress } from '@/hooks/useMattress';
import { useNightSync } from '@/hooks/useNightIndex';
import { useNow } from '@/hooks/useNow';
import { usePreferences } from '@/store/preferences';

export interface SavingsClock {
  today: LocalDate;
  lastNight: LocalDate;
  tonight: LocalDate;
  /** The newest night that is over even if nobody slept. */
  overNight: LocalDate;
  /** The same, as of when the mattress and the server were last known to have nothing more. */
  heardUpTo: LocalDate | null;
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
    tonight: shiftDate(lastNight, 1),
    overNight: overNightAt(now, utcOffsets),
    heardUpTo: heard === null ? null : overNightAt(heard, utcOffsets),
    refreshedAt: hasSynced ? toWallTime(utcOffsets, refreshed) : null,
  };
}
