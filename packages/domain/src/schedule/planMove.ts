import { HOUR_MS, shiftDate, toInstant, toWallTime } from '../time';
import type { Instant, TimeOfDay, UtcOffsets, WallTime } from '../time';
import { canLandOn, withMove, withRunRestored } from './changeRun';
import { findClash, findRefusalInTurn } from './findRefusal';
import { listOccurrences, type Occurrence } from './occurrences';
import { HEATER_RUN_MS, repeatOf, type IdentifiedSchedule, type SchedulePlan } from './schedule';

/** A time this close to a run's own is meant as the same night, on whichever side of midnight. */
export const SAME_NIGHT_MS = 6 * HOUR_MS;

/** Where a run lands when the sleeper picks only a time for it. */
export function landingForTime(run: Occurrence, time: TimeOfDay, offsets: UtcOffsets): WallTime {
  const isNear = (date: string): boolean =>
    Math.abs(toInstant(offsets, date, time) - run.at) <= SAME_NIGHT_MS;
  return { date: [-1, 1].map((days) => shiftDate(run.date, days)).find(isNear) ?? run.date, time };
}

/** The run's schedule, changed so that this run alone happens at `to`, even if it was skipped. */
export function moveRun(plan: SchedulePlan, run: Occurrence, to: WallTime): IdentifiedSchedule {
  const schedule = plan.schedules.find(({ id }) => id === run.scheduleId)!;
  const { holidays } = plan.calendar;
  return repeatOf(schedule) === 'once'
    ? withRunRestored({ ...schedule, time: to.time, onceOn: to.date, moves: [] }, to.date, holidays)
    : withRunRestored(withMove(schedule, run.date, to), run.date, holidays);
}

export interface WarmUpMove {
  warmUp: Occurrence;
  to: WallTime;
  /** The alarm cannot move unless the warm-up does. */
  isInTheWay: boolean;
  /** Both changed schedules, in an order in which each can be saved. */
  drafts: IdentifiedSchedule[];
}

/**
 * How to move a warm-up along with an alarm: the one that the alarm would ring during, or else the
 * one that leads up to it. Null when there is neither, or no time is free for it.
 */
export function planWarmUpMove(
  plan: SchedulePlan,
  alarm: Occurrence,
  alarmTo: WallTime,
  now: Instant,
): WarmUpMove | null {
  if (alarm.type !== 'alarm') return null;
  const { schedules, calendar } = plan;
  const { utcOffsets } = calendar;
  const movedAlarm = moveRun(plan, alarm, alarmTo);
  const inTheWay = findClash(movedAlarm, schedules, utcOffsets, now)?.otherRun;
  const from = Math.max(now + 1, alarm.at - HEATER_RUN_MS);
  const leading = listOccurrences(schedules, calendar, from, alarm.at + 1).find(
    ({ type, skip }) => type === 'heater' && skip === null,
  );
  const warmUp = inTheWay ?? leading;
  if (warmUp?.type !== 'heater') return null;

  const alarmAt = toInstant(utcOffsets, alarmTo.date, alarmTo.time);
  const shifted = warmUp.at + alarmAt - alarm.at;
  for (const at of warmUp.at === leading?.at ? [shifted] : [alarmAt, shifted]) {
    const to = toWallTime(utcOffsets, at);
    const movedWarmUp = moveRun(plan, warmUp, to);
    const drafts = [
      [movedAlarm, movedWarmUp],
      [movedWarmUp, movedAlarm],
    ].find((order) => findRefusalInTurn(order, schedules, utcOffsets, now) === null);
    if (drafts && canLandOn(warmUp.date, to.date)) {
      return { warmUp, to, isInTheWay: warmUp === inTheWay, drafts };
    }
  }
  return null;
}
