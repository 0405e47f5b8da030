import {
  shiftDate,
  MINUTE_MS,
  offsetAt,
  toWallTime,
  type Instant,
  type LocalDate,
  type UtcOffsets,
} from '../time';
import { JOIN_GAP_MS } from './joinRecordings';
import { MIN_SCORED_MIN } from './score';

const NOON = '12:00';
/** Before this hour the sleeper's day has not turned yet. */
export const DAY_STARTS_AT = '04:00';
const MORNING_STARTS_AT = '05:00';

export function nightOf(inBedAt: Instant, offsets: UtcOffsets): LocalDate {
  const { date, time } = toWallTime(offsets, inBedAt);
  return time < NOON ? shiftDate(date, -1) : date;
}

/** The date that "last night" means now, whether or not it has a session. */
export function lastNightAt(
  now: Instant,
  offsets: UtcOffsets,
  newestNight: LocalDate | null,
): LocalDate {
  const { date, time } = toWallTime(offsets, now);
  const yesterday = shiftDate(date, -1);
  const isStillThatNight = time < DAY_STARTS_AT && (newestNight ?? '') < yesterday;
  return isStillThatNight ? shiftDate(date, -2) : yesterday;
}

/** Of the sessions on one night, the one that is scored: the longest, then the earliest. */
export function pickScored<T extends { inBedAt: Instant; inBedMin: number }>(
  sessions: readonly T[],
): T | null {
  const [longest] = [...sessions].sort((a, b) => b.inBedMin - a.inBedMin || a.inBedAt - b.inBedAt);
  return longest && longest.inBedMin >= MIN_SCORED_MIN ? longest : null;
}

/** The session that stands for its night: the scored one, or else the longest. */
export function mainSession<T extends { score: number | null; inBedMin: number }>(
  night: readonly T[],
): T | undefined {
  return (
    night.find(({ score }) => score !== null) ??
    [...night].sort((a, b) => b.inBedMin - a.inBedMin)[0]
  );
}

/** Clock minutes from the start of a night's date, so that 01:00 follows 23:00. */
export function minutesIntoNight(night: LocalDate, instant: Instant, offsets: UtcOffsets): number {
  return Math.floor((instant - Date.parse(night)) / MINUTE_MS) + offsetAt(offsets, instant);
}

/** When a session is taken to be over: outside the morning the sleeper may yet come back. */
export function closesAt(outOfBedAt: Instant, offsets: UtcOffsets): Instant {
  const { time } = toWallTime(offsets, outOfBedAt);
  return time >= MORNING_STARTS_AT && time < NOON ? outOfBedAt : outOfBedAt + JOIN_GAP_MS;
}
