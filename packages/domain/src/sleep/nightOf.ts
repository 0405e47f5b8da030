import { shiftDate, toInstant, toWallTime } from '../time';
import type { Instant, LocalDate, UtcOffsets } from '../time';
import { JOIN_GAP_MS } from './joinRecordings';

const NIGHT_STARTS_AT = '18:00';
/** Before this hour the sleeper's day has not turned yet. */
const DAY_STARTS_AT = '04:00';
export const MORNING_STARTS_AT = '05:00';
const NOON = '12:00';

/** The night in which an instant lies. A session belongs to the night of its middle. */
export function nightOf(instant: Instant, offsets: UtcOffsets): LocalDate {
  const { date, time } = toWallTime(offsets, instant);
  return time < NIGHT_STARTS_AT ? shiftDate(date, -1) : date;
}

/** The date under which the waking from a night is rated. */
export function morningAfter(night: LocalDate): LocalDate {
  return shiftDate(night, 1);
}

export function nightBefore(morning: LocalDate): LocalDate {
  return shiftDate(morning, -1);
}

export function noonAfter(night: LocalDate, offsets: UtcOffsets): Instant {
  return toInstant(offsets, morningAfter(night), NOON);
}

/** The date that "last night" means now. It turns at 04:00, or sooner once a newer night is slept. */
export function lastNightAt(
  now: Instant,
  offsets: UtcOffsets,
  newestSleptNight: LocalDate | null,
): LocalDate {
  const { date, time } = toWallTime(offsets, now);
  const byClock = shiftDate(date, time < DAY_STARTS_AT ? -2 : -1);
  return newestSleptNight !== null && newestSleptNight > byClock ? newestSleptNight : byClock;
}

/** When a session is taken to be over: outside the morning the sleeper may yet come back. */
export function closesAt(outOfBedAt: Instant, offsets: UtcOffsets): Instant {
  const { time } = toWallTime(offsets, outOfBedAt);
  return time >= MORNING_STARTS_AT && time < NOON ? outOfBedAt : outOfBedAt + JOIN_GAP_MS;
}

/** The newest night that is over even if nobody slept. */
export function overNightAt(now: Instant, offsets: UtcOffsets): LocalDate {
  const night = nightOf(now, offsets);
  return now >= noonAfter(night, offsets) ? night : shiftDate(night, -1);
}
