import type { Device, ScheduleList } from '@smart-mattress/contract';
import type { Instant, SchedulePlan } from '@smart-mattress/domain';

import { useRunsDoneEarly } from '@/features/history/lib/useRunsDoneEarly';
import { useMattress, useSavedMattress } from '@/hooks/useMattress';
import { useNow } from '@/hooks/useNow';
import { useEdits } from '@/hooks/useOutbox';

import { heldPlan } from './heldPlan';
import { scheduleEdits } from './outbox/scheduleEdits';
import {
  intendedSchedules,
  markUnsupported,
  scheduleItems,
  type ScheduleItem,
} from './outbox/scheduleItems';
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
  const savedMattress = useSavedMattress();
  const list = useScheduleList().data;
  const edits = useEdits(scheduleEdits);
  const now = useNow();
  const doneEarly = useRunsDoneEarly();
  if (!list) return null;
  const items = scheduleItems(list.schedules, edits, mattress.linkId).map((item) =>
    markUnsupported(item, list.held, mattress.utcOffsets, now),
  );
  return {
    items,
    wanted: { schedules: intendedSchedules(items), calendar: mattress, doneEarly },
    saved: { schedules: list.schedules, calendar: savedMattress },
    held: { ...heldPlan(list, mattress), doneEarly },
    heldSettings: list.heldSettings,
    mattress,
    now,
  };
}
