import type { HistoryRun } from '@smart-mattress/contract';
import { toWallTime } from '@smart-mattress/domain';

import { useFormat, useTranslation } from '@/copy';
import { useMattressTime } from '@/features/control/lib/useMattressTime';
import { useMattress } from '@/hooks/useMattress';
import { useNow } from '@/hooks/useNow';

import { describeRun } from './describeRun';

/** Names a run, as in "Work, today at 06:30", and says what became of it. */
export function useRunWords(): (run: HistoryRun) => { title: string; detail: string } {
  const { t } = useTranslation();
  const format = useFormat();
  const { utcOffsets } = useMattress();
  const timeOf = useMattressTime();
  const today = toWallTime(utcOffsets, useNow()).date;
  return (run) => {
    const { date, time } = toWallTime(utcOffsets, Date.parse(run.at));
    const name = run.label || t(`schedules.run.${run.type}`);
    return {
      title: t(`history.heading.${run.type}`, { name, day: format.relativeDay(date, today), time }),
      detail: describeRun(run, t, timeOf),
    };
  };
}
