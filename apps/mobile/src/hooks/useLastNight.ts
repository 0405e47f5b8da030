import {
  awayRangeOn,
  findLastNight,
  listUnconfirmed,
  type LastNight,
} from '@smart-mattress/domain';

import type { RatedNight } from '@/storage/nightReader';

import { useDevice } from './useDevice';
import { useNightIndex } from './useNightIndex';
import { useNow } from './useNow';
import { useAwayRanges } from './useAwayRanges';

interface LastNightResult extends LastNight<RatedNight> {
  /** `latest` was slept while away, and may be someone else's. Say nothing of how "you" slept. */
  isUnconfirmed: boolean;
  /** Last night was slept away from home, so `latest` is from before it. */
  wasAway: boolean;
}

/** Undefined until the phone has heard which nights there are. Works with no mattress too. */
export function useLastNight(): LastNightResult | undefined {
  const index = useNightIndex().data;
  const device = useDevice().data;
  const away = useAwayRanges();
  const now = useNow();
  if (!index) return undefined;
  const offsets = device?.utcOffsets ?? index.sessions.at(-1)?.utcOffsets ?? [];
  const { date, latest } = findLastNight(index.recent, now, offsets);
  const isUnconfirmed =
    latest !== null && listUnconfirmed(latest, away).some(({ id }) => id === latest.main?.id);
  const wasAway = latest?.nightOf !== date && Boolean(awayRangeOn(date, away));
  return { date, latest, isUnconfirmed, wasAway };
}
