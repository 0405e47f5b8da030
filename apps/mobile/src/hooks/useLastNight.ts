import type { SessionSummary } from '@smart-mattress/contract';
import { lastNightAt, type LocalDate } from '@smart-mattress/domain';

import { useDevice } from './useDevice';
import { useNightIndex } from './useNightIndex';
import { useNow } from './useNow';

export interface LastNight {
  /** The date that "last night" means now, whether or not it has a session. */
  date: LocalDate;
  session: SessionSummary | undefined;
  /** When last night has no session, the newest other one. Always show it with its date. */
  fallback: SessionSummary | undefined;
}

/** Undefined until the phone has heard which nights there are. Works with no mattress too. */
export function useLastNight(): LastNight | undefined {
  const latest = useNightIndex().data?.latest;
  const device = useDevice().data;
  const now = useNow();
  if (!latest) return undefined;
  const [newest] = latest;
  const offsets = device?.utcOffsets ?? newest?.utcOffsets ?? [];
  const date = lastNightAt(now, offsets, newest?.nightOf ?? null);
  const session = latest.find(({ nightOf }) => nightOf === date);
  const older = latest.find(({ nightOf }) => nightOf < date);
  return { date, session, fallback: session ? undefined : (older ?? newest) };
}
