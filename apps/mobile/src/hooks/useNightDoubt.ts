import type { LocalDate } from '@smart-mattress/domain';
import { useQuery } from '@tanstack/react-query';

import { useNetwork } from '@/store/network';
import { nightIndexQuery } from '@/store/nightIndex';

import { useNightSync } from './useNightIndex';
import { useReachability } from './useReachability';
import { useSignedIn } from './useSignedIn';

export type NightDoubt = 'checking' | 'cannotCheck';

/** Why the server may hold more of this night than the phone does. Null when the copy is current. */
export function useNightDoubt(date: LocalDate): NightDoubt | null {
  const { nights, openedAt } = useSignedIn();
  const sync = useNightSync();
  const index = useQuery(nightIndexQuery(nights));
  const canAsk = ['online', 'slow'].includes(useReachability());
  // Until then the change feed was not running, so any earlier answer may be out of date.
  const followedSince = useNetwork(({ reconnectedAt }) => reconnectedAt || openedAt);
  if (!sync.isEnabled || date < (index.data?.newestNight ?? date)) return null;
  if (!canAsk || sync.errorUpdatedAt > sync.dataUpdatedAt) return 'cannotCheck';
  const isReading = sync.isFetching || index.isFetching || sync.dataUpdatedAt < followedSince;
  return isReading ? 'checking' : null;
}
