// Clock times are minutes after midnight. They lie on a circle, so 23:50 is close to 00:10.
import { MINUTE_MS, MINUTES_PER_DAY, offsetAt, type Instant, type UtcOffsets } from '../time';

const HALF_DAY_MIN = MINUTES_PER_DAY / 2;
const NEAR_TYPICAL_MIN = 2 * 60;

function wrapAroundDay(minutes: number): number {
  return ((minutes % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

export function clockMinutesAt(instant: Instant, offsets: UtcOffsets): number {
  return wrapAroundDay(Math.floor(instant / MINUTE_MS) + offsetAt(offsets, instant));
}

/** How much later `time` is than `other`, the short way round. Negative when it is earlier. */
export function clockDifference(time: number, other: number): number {
  return wrapAroundDay(time - other + HALF_DAY_MIN) - HALF_DAY_MIN;
}

/** The time that is nearest to all of them, or halfway between two that are. Needs at least one. */
export function medianClockTime(times: readonly number[]): number {
  const ranked = times
    .map((time) => ({
      time,
      distance: times.reduce((sum, other) => sum + Math.abs(clockDifference(other, time)), 0),
    }))
    .sort((a, b) => a.distance - b.distance || a.time - b.time);
  const centre = ranked[0]!.time;
  const around = times.map((time) => clockDifference(time, centre)).sort((a, b) => a - b);
  const middle = (around.length - 1) / 2;
  const shift = (around[Math.floor(middle)]! + around[Math.ceil(middle)]!) / 2;
  return wrapAroundDay(centre + Math.round(shift));
}

/** The median, or null when the times vary: fewer than two thirds lie within two hours of it. */
export function typicalClockTime(times: readonly number[]): number | null {
  if (times.length === 0) return null;
  const median = medianClockTime(times);
  const near = times.filter((time) => Math.abs(clockDifference(time, median)) <= NEAR_TYPICAL_MIN);
  return 3 * near.length >= 2 * times.length ? median : null;
}
