import { DAY_MS, runsAhead, type Occurrence } from '@smart-mattress/domain';
import { useMemo } from 'react';

import { useMattress } from '@/hooks/useMattress';
import { useNow } from '@/hooks/useNow';

import { heldPlan } from './heldPlan';
import { useScheduleList } from './useScheduleList';

/**
 * The alarms that the mattress will really ring in at least the next `days`, by time; undefined
 * until the list is known. The array is new only when the list, the day or the next alarm is.
 */
export function useHeldAlarms(days: number): Occurrence[] | undefined {
  const { holidays, utcOffsets } = useMattress();
  const list = useScheduleList().data;
  const now = useNow();
  const dayStart = now - (now % DAY_MS);
  const alarms = useMemo(
    () =>
      list &&
      runsAhead(heldPlan(list, { holidays, utcOffsets }), dayStart, days + 1).filter(
        ({ type }) => type === 'alarm',
      ),
    [list, holidays, utcOffsets, dayStart, days],
  );
  const passed = alarms?.filter(({ at }) => at <= now).length;
  return useMemo(() => alarms?.slice(passed), [alarms, passed]);
}
