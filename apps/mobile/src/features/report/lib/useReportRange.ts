import type { LocalDate } from '@smart-mattress/domain';

import { useLastNight } from '@/hooks/useLastNight';
import { useNightIndex } from '@/hooks/useNightIndex';

import type { Period } from './periods';

/** The dates that the report can show. */
export interface ReportRange extends Period {
  lastNight: LocalDate;
  newestNight: LocalDate;
}

/** Undefined until it is known, and null when there is no session at all. */
export function useReportRange(endsAtNewest = false): ReportRange | null | undefined {
  const index = useNightIndex().data;
  const lastNight = useLastNight()?.date;
  const oldest = index?.oldestNight;
  const newestNight = index?.newestNight;
  if (!lastNight) return undefined;
  if (!oldest || !newestNight) return null;
  return {
    from: oldest < lastNight ? oldest : lastNight,
    to: endsAtNewest || newestNight > lastNight ? newestNight : lastNight,
    lastNight,
    newestNight,
  };
}
