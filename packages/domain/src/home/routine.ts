import { keepsShiftHours } from '../coach';
import { averageNights, clockDifference, MORNING_STARTS_AT, morningAfter } from '../sleep';
import { sleepHoursOf, type Night, type SleepHours } from '../sleep';
import { HOUR_MS, toInstant, type Instant, type UtcOffsets } from '../time';

/** For this long after getting up, the sleep just had is what matters. */
export const JUST_UP_MS = 3 * HOUR_MS;
/** From this long before their usual rising time, a sleeper may well be up for the day. */
export const EARLY_RISING_MIN = 90;
const COMMON_HOURS: SleepHours = { bedtime: 23 * 60, risingTime: 7 * 60 };

/** What places a sleeper in their own day. */
export interface Routine {
  now: Instant;
  /** The mattress's. */
  utcOffsets: UtcOffsets;
  /** The last week or two, oldest first. */
  nights: readonly Night[];
  nextAlarmAt: Instant | null;
  goalMin: number;
}

/** The usual hours. For someone whose hours change, those of the last sleep are the better guess. */
export function expectedHoursOf(nights: readonly Night[]): SleepHours {
  const last = nights.flatMap((night) => sleepHoursOf(night) ?? []).at(-1) ?? COMMON_HOURS;
  const usual = keepsShiftHours(nights) ? null : averageNights(nights);
  return {
    bedtime: usual?.bedtime ?? last.bedtime,
    risingTime: usual?.risingTime ?? last.risingTime,
  };
}

/** When the sleeper got up from this night. Null while they may only be up in the middle of it. */
export function findRising(night: Night, { now, utcOffsets, nights }: Routine): Instant | null {
  const hours = sleepHoursOf(night);
  if (!hours) return null;
  const expected = expectedHoursOf(nights.filter(({ nightOf }) => nightOf < night.nightOf));
  const isUpForTheDay =
    now >= toInstant(utcOffsets, morningAfter(night.nightOf), MORNING_STARTS_AT) ||
    Math.abs(clockDifference(hours.risingTime, expected.risingTime)) <= EARLY_RISING_MIN;
  return isUpForTheDay ? Date.parse(night.sleeps.at(-1)!.outOfBedAt) : null;
}

export function isAlarmWithin(ms: number, { now, nextAlarmAt }: Routine): boolean {
  return nextAlarmAt !== null && nextAlarmAt - now <= ms;
}
