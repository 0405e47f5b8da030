import type { SessionSummary } from '@smart-mattress/contract';
import {
  EPOCH_MS,
  MINUTE_MS,
  MINUTES_PER_DAY,
  offsetAt,
  sessionSpanOf,
  toMinutes,
  toTimeOfDay,
  toWallTime,
  type TimeOfDay,
} from '@smart-mattress/domain';

export type TimedSession = Pick<SessionSummary, 'inBedAt' | 'outOfBedAt' | 'utcOffsets'>;

const TICK_STEPS_MIN = [5, 10, 15, 30, 60, 120, 180, 240, 360, 480, 720];

export function epochCountOf({ inBedAt, outOfBedAt }: TimedSession): number {
  return (Date.parse(outOfBedAt) - Date.parse(inBedAt)) / EPOCH_MS;
}

/** What the bedroom's clock read as an epoch began. */
export function clockAt({ inBedAt, utcOffsets }: TimedSession, epoch: number): TimeOfDay {
  return toWallTime(utcOffsets, Date.parse(inBedAt) + epoch * EPOCH_MS).time;
}

/** The clock at both ends of some epochs, or of the whole session. */
export function clockSpan(
  session: TimedSession,
  start = 0,
  end = epochCountOf(session),
): { from: TimeOfDay; to: TimeOfDay } {
  return { from: clockAt(session, start), to: clockAt(session, end) };
}

/** Evenly spaced in real time and labelled by the clock, so a clock change shows in the labels. */
export function axisTicks(
  session: TimedSession,
  most: number,
): { epoch: number; time: TimeOfDay }[] {
  const start = Date.parse(session.inBedAt);
  const length = Date.parse(session.outOfBedAt) - start;
  const step =
    (TICK_STEPS_MIN.find((minutes) => minutes * MINUTE_MS * most >= length) ?? MINUTES_PER_DAY) *
    MINUTE_MS;
  const wall = start + offsetAt(session.utcOffsets, start) * MINUTE_MS;
  const ticks = [];
  for (let since = Math.ceil(wall / step) * step - wall; since <= length; since += step) {
    const time = toWallTime(session.utcOffsets, start + since).time;
    ticks.push({ epoch: since / EPOCH_MS, time });
  }
  return ticks;
}

export function clockChangeOf(
  session: TimedSession,
): { epoch: number; from: TimeOfDay; to: TimeOfDay } | undefined {
  const start = Date.parse(session.inBedAt);
  const before = offsetAt(session.utcOffsets, start);
  const change = session.utcOffsets.find(
    ({ from, minutes }) =>
      minutes !== before &&
      Date.parse(from) > start &&
      Date.parse(from) <= Date.parse(session.outOfBedAt),
  );
  if (!change) return undefined;
  const at = Date.parse(change.from);
  const to = toWallTime(session.utcOffsets, at).time;
  const from = toTimeOfDay(toMinutes(to) - change.minutes + before);
  return { epoch: (at - start) / EPOCH_MS, from, to };
}

/** Clock minutes from the start of its night's date, so that 01:00 follows 23:00. */
export function bedMinutesOf(session: SessionSummary): { bed: number; rise: number } {
  const minutesOf = (instant: number): number =>
    Math.floor((instant - Date.parse(session.nightOf)) / MINUTE_MS) +
    offsetAt(session.utcOffsets, instant);
  const { from, to } = sessionSpanOf(session);
  return { bed: minutesOf(from), rise: minutesOf(to) };
}
