import { toInstant, type Instant, type WallTime } from '../time';
import { listOccurrences, type Occurrence } from './occurrences';
import { findDisplaced, findSpentOneOff, nextDateWithTime } from './once';
import { moveRun, SAME_NIGHT_MS } from './planMove';
import { BLANK_SCHEDULE, NEW_SCHEDULE_ID } from './schedule';
import type { IdentifiedSchedule, SchedulePlan } from './schedule';
import { canLandOn } from './changeRun';

/** A warm-up from this time on is for the morning, not for going to bed. */
const NIGHT_ENDS = '04:00';

/** The warm-ups between a few hours ago and the end of tonight, skipped ones included. */
export function listTonightsWarmUps(plan: SchedulePlan, now: Instant): Occurrence[] {
  const { utcOffsets } = plan.calendar;
  const end = toInstant(utcOffsets, nextDateWithTime(NIGHT_ENDS, utcOffsets, now), NIGHT_ENDS);
  return listOccurrences(plan.schedules, plan.calendar, now - SAME_NIGHT_MS, end).filter(
    ({ type }) => type === 'heater',
  );
}

export interface WarmByPlan {
  draft: IdentifiedSchedule;
  /** The warm-up that it moves. Null when it is a one-off of its own. */
  moved: Occurrence | null;
}

/** The one edit that has the bed warm at `to`, without also heating it at tonight's usual time. */
export function planWarmBy(plan: SchedulePlan, to: WallTime, now: Instant): WarmByPlan {
  const { schedules, calendar } = plan;
  const { utcOffsets } = calendar;
  const at = toInstant(utcOffsets, to.date, to.time);
  const distanceOf = (run: Occurrence): number => Math.abs(run.at - at);
  const near = listTonightsWarmUps(plan, now)
    .filter((run) => distanceOf(run) <= SAME_NIGHT_MS && canLandOn(run.date, to.date))
    .sort((a, b) => distanceOf(a) - distanceOf(b));
  const moved = near.find((run) => run.at > now && run.skip === null) ?? near[0];
  if (moved) return { draft: moveRun(plan, moved, to), moved };

  const { level } = schedules.find(({ type }) => type === 'heater') ?? BLANK_SCHEDULE;
  const fields = {
    ...BLANK_SCHEDULE,
    type: 'heater' as const,
    time: to.time,
    onceOn: to.date,
    level,
  };
  // A spent one with no name is used again even when a place is free, so that they do not pile up.
  const unnamed = schedules.filter(({ label }) => label === null);
  const place =
    findSpentOneOff(unnamed, 'heater', utcOffsets, now) ??
    findDisplaced(fields, schedules, utcOffsets, now);
  return { draft: { ...fields, id: place?.id ?? NEW_SCHEDULE_ID }, moved: null };
}
