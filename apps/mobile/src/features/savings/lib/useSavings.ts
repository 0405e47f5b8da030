import { fillWish, findProvisionalNight, tallyOf } from '@smart-mattress/domain';
import type { FilledWish, LocalDate, Night, Tally } from '@smart-mattress/domain';
import { useQuery } from '@tanstack/react-query';

import { useNightIndex } from '@/hooks/useNightIndex';
import { useNow } from '@/hooks/useNow';
import { useSavingsTerms } from '@/hooks/useSavingsTerms';
import { useSignedIn } from '@/hooks/useSignedIn';
import { CACHED_NIGHTS_KEY } from '@/store/queryKeys';

import { readLedger } from './readLedger';
import { NO_TERMS } from './savingsEdits';
import { useMarkedAway } from './useMarkedAway';
import { useWishes } from './useWishes';

export interface Savings {
  tally: Tally;
  /** Oldest first. */
  wishes: FilledWish[];
  /** Newest first. */
  recent: Night[];
}

function useProvisionalNight(nights: readonly Night[] | undefined): LocalDate | null {
  return findProvisionalNight(nights ?? [], useNow());
}

/** From the same copy of the nights as Home and the report. Undefined until that is known. */
export function useSavings(): Savings | undefined {
  const { nights } = useSignedIn();
  const isKnown = useNightIndex().data !== undefined;
  const { away } = useSavingsTerms().data ?? NO_TERMS;
  const markedAway = useMarkedAway();
  const wishes = useWishes();
  const read = useQuery({
    queryKey: [...CACHED_NIGHTS_KEY, 'ledger'],
    queryFn: () => nights.read(readLedger),
  }).data;
  const provisionalNight = useProvisionalNight(read?.recent);
  if (!read || !isKnown) return undefined;
  const tally = tallyOf(read.ledger, [...away, ...markedAway], provisionalNight);
  return {
    tally,
    wishes: wishes.map((wish) => fillWish(wish, tally.settled)),
    recent: read.recent,
  };
}
