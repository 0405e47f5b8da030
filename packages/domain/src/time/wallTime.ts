import { toUtcDate, type Instant, type LocalDate } from './dates';
import { toMinutes, toTimeOfDay, type TimeOfDay } from './timeOfDay';
import { MINUTE_MS } from './units';

export interface UtcOffset {
  /** ISO instant at which this offset starts to apply. */
  from: string;
  /** East of UTC. */
  minutes: number;
}

/** A zone as the server hands it out: ascending, its ends extending without limit. */
export type UtcOffsets = readonly UtcOffset[];

export interface WallTime {
  date: LocalDate;
  time: TimeOfDay;
}

export function offsetAt(offsets: UtcOffsets, instant: Instant): number {
  let minutes = offsets[0]?.minutes ?? 0;
  for (const offset of offsets) {
    if (Date.parse(offset.from) <= instant) minutes = offset.minutes;
  }
  return minutes;
}

export function toWallTime(offsets: UtcOffsets, instant: Instant): WallTime {
  const shifted = instant + offsetAt(offsets, instant) * MINUTE_MS;
  return { date: toUtcDate(shifted), time: toTimeOfDay(Math.floor(shifted / MINUTE_MS)) };
}

/** A skipped wall time gives the first instant after the gap; a repeated one, its first pass. */
export function toInstant(offsets: UtcOffsets, date: LocalDate, time: TimeOfDay): Instant {
  const wall = Date.parse(date) + toMinutes(time) * MINUTE_MS;
  let start = -Infinity;
  for (const [index, offset] of offsets.entries()) {
    const next = offsets[index + 1];
    const end = next ? Date.parse(next.from) : Infinity;
    const candidate = wall - offset.minutes * MINUTE_MS;
    if (candidate < end) return Math.max(candidate, start);
    start = end;
  }
  return wall;
}
