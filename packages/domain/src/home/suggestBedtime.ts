import { keepsShiftHours, liesAwake } from '../coach';
import { averageNights, clockDifference, clockMinutesAt } from '../sleep';
import { HOUR_MS, MINUTE_MS, type Instant } from '../time';
import { isAlarmWithin, type Routine } from './routine';

/** A later alarm does not end the coming sleep. */
const ALARM_REACH_MS = 16 * HOUR_MS;
/** Allowed for time awake in bed until the sleeper's own is known. */
const COMMON_AWAKE_MIN = 30;
const STEP_MIN = 5;
const AMPLE_MIN = 60;
/** With less than this ahead it is a nap, or too late for the figure to help. */
const LEAST_TOLD_MIN = 4 * 60;

export type BedtimeAdvice =
  | { kind: 'whenSleepy' | 'whenSleepyOnShifts' | 'asUsual' }
  | { kind: 'by'; at: Instant }
  | { kind: 'now'; sleepMin: number };

function roundDown(value: number, step: number): number {
  return Math.floor(value / step) * step;
}

/** A bedtime that meets the sleep goal; but none for someone who lies awake, whom it would harm. */
export function suggestBedtime(routine: Routine): BedtimeAdvice | null {
  const { now, utcOffsets, nights, nextAlarmAt, goalMin } = routine;
  const isOnShifts = keepsShiftHours(nights);
  if (liesAwake(nights)) return { kind: isOnShifts ? 'whenSleepyOnShifts' : 'whenSleepy' };
  if (!isAlarmWithin(ALARM_REACH_MS, routine)) return null;

  const usual = averageNights(nights);
  const sleepEndsAt = nextAlarmAt! - (usual?.awakeMin ?? COMMON_AWAKE_MIN) * MINUTE_MS;
  const at = roundDown(sleepEndsAt - goalMin * MINUTE_MS, STEP_MIN * MINUTE_MS);
  if (at < now) {
    const sleepMin = roundDown((sleepEndsAt - now) / MINUTE_MS, STEP_MIN);
    return sleepMin < LEAST_TOLD_MIN ? null : { kind: 'now', sleepMin };
  }
  // A late alarm is no reason to stay up.
  const usualBedtime = isOnShifts ? null : (usual?.bedtime ?? null);
  const isAmple =
    usualBedtime !== null &&
    clockDifference(usualBedtime, clockMinutesAt(now, utcOffsets)) >= 0 &&
    clockDifference(clockMinutesAt(at, utcOffsets), usualBedtime) >= AMPLE_MIN;
  return isAmple ? { kind: 'asUsual' } : { kind: 'by', at };
}
