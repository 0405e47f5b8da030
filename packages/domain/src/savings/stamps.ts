import { clockDifference, clockMinutesAt, morningAfter, sleepHoursOf } from '../sleep';
import { STEADY_RISING_MIN, usualBefore, type Night } from '../sleep';
import { HOUR_MS, shiftDate, type Instant, type LocalDate } from '../time';

/** Stamps are shown for four weeks, which the history of alarms covers. */
export const STAMP_DAYS = 28;

/** An alarm set longer than this after getting up was for something else, such as a nap. */
const LATEST_ALARM_MS = 3 * HOUR_MS;

/** Clock times are minutes after midnight. */
export interface StampDay {
  /** The morning after its night. */
  date: LocalDate;
  /** Null when the night holds no sleep but naps. */
  risingTime: number | null;
  /** Null when there was no alarm, and the sleeper has no usual time. */
  target: { kind: 'alarm' | 'usual'; time: number } | null;
  isStamped: boolean;
}

/** Of the alarms that were set for this night's sleep, the clock time of the one nearest its end. */
function findAlarmTime({ sleeps }: Night, alarms: readonly Instant[]): number | null {
  const last = sleeps.at(-1)!;
  const [inBedAt, upAt] = [Date.parse(sleeps[0]!.inBedAt), Date.parse(last.outOfBedAt)];
  const [nearest] = alarms
    .filter((at) => at > inBedAt && at <= upAt + LATEST_ALARM_MS)
    .sort((a, b) => Math.abs(a - upAt) - Math.abs(b - upAt) || a - b);
  return nearest === undefined ? null : clockMinutesAt(nearest, last.utcOffsets);
}

function findTarget(
  night: Night,
  nights: readonly Night[],
  alarms: readonly Instant[],
): StampDay['target'] {
  const alarmTime = findAlarmTime(night, alarms);
  if (alarmTime !== null) return { kind: 'alarm', time: alarmTime };
  const usualTime = usualBefore(nights, night.nightOf)?.risingTime ?? null;
  return usualTime === null ? null : { kind: 'usual', time: usualTime };
}

/**
 * The days after the `dayCount` nights up to `lastNight`, oldest first. `nights` must go back far
 * enough to give the first of them a usual. Nights and the alarms' set times come in any order.
 */
export function listStampDays(
  nights: readonly Night[],
  alarms: readonly Instant[],
  lastNight: LocalDate,
  dayCount: number,
): StampDay[] {
  return Array.from({ length: dayCount }, (_, index) => {
    const nightOf = shiftDate(lastNight, index + 1 - dayCount);
    const date = morningAfter(nightOf);
    const night = nights.find((one) => one.nightOf === nightOf);
    const risingTime = night && sleepHoursOf(night)?.risingTime;
    if (!night || risingTime === undefined) {
      return { date, risingTime: null, target: null, isStamped: false };
    }
    const target = findTarget(night, nights, alarms);
    const isStamped =
      target !== null && Math.abs(clockDifference(risingTime, target.time)) <= STEADY_RISING_MIN;
    return { date, risingTime, target, isStamped };
  });
}
