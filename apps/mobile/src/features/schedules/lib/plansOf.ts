import type { Device, HistoryRun, ScheduleList } from '@smart-mattress/contract';
import type { Instant, SchedulePlan } from '@smart-mattress/domain';

import { listRunsDoneEarly } from '@/features/history/lib/listRunsDoneEarly';

import { heldPlan } from './heldPlan';
import type { ScheduleEdit } from './outbox/edits';
import {
  intendedSchedules,
  markUnsupported,
  scheduleItems,
  type ScheduleItem,
} from './outbox/scheduleItems';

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

interface PlanSources extends Pick<Plans, 'mattress' | 'now'> {
  list: ScheduleList;
  edits: readonly ScheduleEdit[];
  savedMattress: Device;
  history: readonly HistoryRun[] | undefined;
}

export function plansOf(sources: PlanSources): Plans {
  const { list, edits, mattress, savedMattress, history = [], now } = sources;
  const doneEarly = listRunsDoneEarly(history, mattress.alarm);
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
