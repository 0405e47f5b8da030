import type { Device, ScheduleList } from '@smart-mattress/contract';
import type { SchedulePlan } from '@smart-mattress/domain';

/** What the mattress last reported holding, under the zone and away range that it holds. */
export function heldPlan(
  list: ScheduleList | undefined,
  { holidays, utcOffsets }: Pick<Device, 'holidays' | 'utcOffsets'>,
): SchedulePlan {
  return {
    schedules: list?.held ?? [],
    calendar: { holidays, ...(list?.heldSettings ?? { utcOffsets, away: null }) },
  };
}
