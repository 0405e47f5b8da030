import { nightOf } from '@smart-mattress/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useDevice } from '@/hooks/useDevice';
import { useMember } from '@/hooks/useMember';
import { useNightIndex } from '@/hooks/useNights';
import { useNow } from '@/hooks/useNow';
import { CACHED_NIGHTS_KEY, DEVICE_KEY, NIGHT_INDEX_KEY } from '@/store/queryKeys';
import { refresh } from '@/store/refresh';

import { retally } from './retally';
import { usePoints, useSavingsTerms } from './useSavingsQueries';

/** No change announces that a night stayed empty, so each noon the phone asks. */
function useAskAtNoon(): void {
  const { queries } = useMember();
  const offsets = useDevice().data?.utcOffsets;
  const now = useNow();
  const night = offsets && nightOf(now, offsets);
  const askedOn = useRef(night);
  useEffect(() => {
    if (askedOn.current === night) return;
    askedOn.current = night;
    for (const key of [DEVICE_KEY, NIGHT_INDEX_KEY]) void refresh(queries, key);
  }, [night, queries]);
}

/** Keeps all that Savings shows on the phone, so that it opens at once, and offline too. */
export function useKeepSavings(): void {
  const member = useMember();
  const away = useSavingsTerms().data?.away ?? [];
  usePoints();
  useQuery({
    queryKey: [...CACHED_NIGHTS_KEY, 'tally', away],
    queryFn: ({ signal }) => retally(member, away, signal),
    enabled: useNightIndex().data !== undefined,
    gcTime: 0,
  });
  useAskAtNoon();
}
