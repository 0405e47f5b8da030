import type { Device, ScheduleList } from '@smart-mattress/contract';
import type { Instant, SchedulePlan } from '@smart-mattress/domain';

import { useMattress } from '@/hooks/useMattress';
import { useNow } from '@/hooks/useNow';
import { useQueue } from '@/hooks/useQueue';

import { heldPlan } from './heldPlan';
import type { ScheduleEdit } from './outbox/edits';
import { intendedSchedules, scheduleItems, type ScheduleItem } from './outbox/scheduleItems';
import { useScheduleList } from './useScheduleList';

export interface Plans {
  items: ScheduleItem[];
  /** What the sleeper has asked for, unsent edits included. */
  wanted: SchedulePlan;
  /** What the server has. */
  saved: SchedulePlan;
  /** What will really happen. */
  held: SchedulePlan;
  heldSettings: ScheduleList['heldSettings'];
  mattress: Device;
  now: Instant;
}

/** Null until the list has been read once. */
export function usePlans(): Plans | null {
  const mattress = useMattress();
  const list = useScheduleList().data;
  const edits = useQueue<ScheduleEdit>('scheduleEdits');
  const now = useNow();
  if (!list) return null;
  const items = scheduleItems(list.schedules, edits, mattress.linkId);
  return {
    items,
    wanted: { schedules: intendedSchedules(items), calendar: mattress },
    saved: { schedules: list.schedules, calendar: mattress },
    held: heldPlan(list, mattress),
    heldSettings: list.heldSettings,
    mattress,
    now,
  };
}
