import type { Tally } from '@smart-mattress/domain';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';

import { useIsForeground } from '@/hooks/useIsForeground';
import { useMember } from '@/hooks/useMember';

import { SEEN_KEY } from './keys';
import { newSince, seenOf, type NewPoints, type Seen } from './newPoints';

const NOTHING_NEW: NewPoints = { points: 0, nights: [] };

/** What is new to the sleeper. It stays marked for this visit, and never again. */
export function useNewPoints(tally: Tally | undefined): NewPoints {
  const { queries } = useMember();
  const isFocused = useIsFocused();
  const isLooking = useIsForeground() && isFocused;
  const seen = useQuery<Seen>({ queryKey: SEEN_KEY, queryFn: skipToken }).data;
  const [beforeVisit, setBeforeVisit] = useState(isLooking ? seen : undefined);
  if (isLooking && seen && !beforeVisit) setBeforeVisit(seen);
  if (!isLooking && beforeVisit) setBeforeVisit(undefined);

  useEffect(() => {
    if (beforeVisit && tally) queries.setQueryData(SEEN_KEY, seenOf(tally));
  }, [beforeVisit, tally, queries]);

  return useMemo(() => {
    const news = beforeVisit && tally && newSince(beforeVisit, tally);
    // The same value each time, so that coming and going does not draw the history again.
    return news && news.points + news.nights.length > 0 ? news : NOTHING_NEW;
  }, [beforeVisit, tally]);
}
