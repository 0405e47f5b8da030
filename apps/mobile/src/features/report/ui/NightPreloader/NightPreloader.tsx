import type { LocalDate } from '@smart-mattress/domain';

import { useMissingEpochs, useNightWeek } from '@/hooks/useNights';

import { clampDate, periodOf } from '../../lib/periods';
import type { ReportRange } from '../../lib/useReportRange';

/** Keeps a night's report in memory, graphs included, so that it opens in one frame. */
export function NightPreloader({ date, range }: { date: LocalDate; range: ReportRange }): null {
  useMissingEpochs(useNightWeek(periodOf('week', clampDate(date, range), range.to).from).data);
  return null;
}
