import { keepsShiftHours } from '../coach';
import { clockDifference, clockMinutesAt } from '../sleep';
import { DAY_MS, MINUTE_MS } from '../time';
import { EARLY_RISING_MIN, expectedHoursOf, findRising, isAlarmWithin } from './routine';
import { JUST_UP_MS, type Routine } from './routine';

/** How long before bedtime the next sleep starts to matter more than the last. */
const WIND_DOWN_MIN = 3 * 60;

/** `beforeBed` lasts through the hours of sleep. */
export type DayPart = 'justUp' | 'up' | 'beforeBed';

function isUsuallyBedtime({ now, utcOffsets, nights }: Routine): boolean {
  const { bedtime, risingTime } = expectedHoursOf(nights);
  const time = clockMinutesAt(now, utcOffsets);
  return (
    clockDifference(time, bedtime) >= -WIND_DOWN_MIN &&
    clockDifference(time, bedtime) <
      Math.abs(clockDifference(risingTime, bedtime)) - EARLY_RISING_MIN
  );
}

/** Where the sleeper is in their own day, whatever the clock says. */
export function dayPartOf(routine: Routine): DayPart {
  const { now, nights, goalMin } = routine;
  const slept = nights.filter(({ sleeps }) => sleeps.length > 0).at(-1);
  const roseAt = slept && findRising(slept, routine);
  if (roseAt === null) return 'beforeBed';
  if (roseAt && now - roseAt < JUST_UP_MS) return 'justUp';
  if (isAlarmWithin((goalMin + WIND_DOWN_MIN) * MINUTE_MS, routine)) return 'beforeBed';
  // On a rota, an alarm says more about the next sleep than the last one does.
  if (keepsShiftHours(nights) && isAlarmWithin(DAY_MS, routine)) return 'up';
  return isUsuallyBedtime(routine) ? 'beforeBed' : 'up';
}
