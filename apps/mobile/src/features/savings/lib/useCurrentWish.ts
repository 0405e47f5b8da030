import { fillWish, findCurrentWish, findProvisionalNight } from '@smart-mattress/domain';
import type { FilledWish } from '@smart-mattress/domain';
import { skipToken, useQuery } from '@tanstack/react-query';

import { useNightIndex } from '@/hooks/useNightIndex';
import { useNow } from '@/hooks/useNow';
import { useSignedIn } from '@/hooks/useSignedIn';
import { CACHED_NIGHTS_KEY } from '@/store/queryKeys';

import { readWishEntries } from './readLedger';
import { useWishes } from './useWishes';

/** The wish that Savings shows, filled from its own nights alone so that Home starts quickly. */
export function useCurrentWish(): FilledWish | undefined {
  const { nights } = useSignedIn();
  const wish = findCurrentWish(useWishes());
  const provisionalNight = findProvisionalNight(useNightIndex().data?.recent ?? [], useNow());
  const entries = useQuery({
    queryKey: [...CACHED_NIGHTS_KEY, 'wish', wish?.from, wish?.points],
    queryFn: wish ? () => nights.read((reader) => readWishEntries(reader, wish)) : skipToken,
  }).data;
  const settled = entries?.filter(({ nightOf }) => nightOf !== provisionalNight);
  return wish && settled && fillWish(wish, settled);
}
