import type { Device } from '@smart-mattress/contract';
import { listShiftedRuns } from '@smart-mattress/domain';

import { useFormat, useTranslation } from '@/copy';
import { useSavedMattress } from '@/hooks/useMattress';
import { useNow } from '@/hooks/useNow';

import { useScheduleList } from './useScheduleList';
import { useScheduleWords } from './useScheduleWords';

/** Names each run that a new zone has moved across the present. Use the function from before the change. */
export function useShiftedRunNotes(): (changed: Device) => string[] {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useScheduleWords();
  const mattress = useSavedMattress();
  const now = useNow();
  const { data } = useScheduleList();
  return (changed) =>
    listShiftedRuns(data?.schedules ?? [], mattress, changed, now).map((run) =>
      t(`settings.zoneShift.${run.fate}`, {
        name: words.name(run),
        date: format.dateWithWeekday(run.landsOn),
        time: run.time,
      }),
    );
}
