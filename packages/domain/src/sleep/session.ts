import { toWallTime, type LocalDate, type UtcOffsets } from '../time';
import type { Correction } from './correction';
import { MAX_NAP_MIN, MIN_SLEEP_MIN } from './joinRecordings';
import { middleOf, type TimeSpan } from './recording';
import { MIN_SCORED_MIN, pointsFor, scoreOf } from './score';
import type { SleepTotals } from './totalsOf';

const DAYTIME = { from: '10:00', to: '21:00' };

/** A session as the API gives it. Its times, in ISO form, and its totals are those of the part kept. */
export interface SleepSession extends SleepTotals {
  nightOf: LocalDate;
  inBedAt: string;
  outOfBedAt: string;
  utcOffsets: UtcOffsets;
  cycles: number;
  score: number | null;
  points: number | null;
  correction: Correction | null;
  /** Whether the day after its night is a public holiday. */
  beforeHoliday: boolean;
}

/** With no sleep, a session is a `lieDown` when it is as short as a nap, and else `sleepless`. */
export type SessionKind = 'sleep' | 'nap' | 'sleepless' | 'lieDown' | 'excluded';

export function sessionSpanOf(session: Pick<SleepSession, 'inBedAt' | 'outOfBedAt'>): TimeSpan {
  return { from: Date.parse(session.inBedAt), to: Date.parse(session.outOfBedAt) };
}

/** Whether its middle lies in the daytime, so that calling it a night would mislead. */
export function isByDay(session: SleepSession): boolean {
  const { time } = toWallTime(session.utcOffsets, middleOf(sessionSpanOf(session)));
  return time >= DAYTIME.from && time < DAYTIME.to;
}

export function sessionKindOf(session: SleepSession): SessionKind {
  if (session.correction?.excluded) return 'excluded';
  const isBrief = session.inBedMin < MAX_NAP_MIN;
  if (session.asleepMin < MIN_SLEEP_MIN) return isBrief ? 'lieDown' : 'sleepless';
  return isBrief && isByDay(session) ? 'nap' : 'sleep';
}

/** The one with the most sleep; then the longest; then the earliest. */
export function pickMostSleep<S extends SleepSession>(sessions: readonly S[]): S | null {
  const ranked = [...sessions].sort(
    (a, b) =>
      b.asleepMin - a.asleepMin ||
      b.inBedMin - a.inBedMin ||
      Date.parse(a.inBedAt) - Date.parse(b.inBedAt),
  );
  return ranked[0] ?? null;
}

export function canBeScored(session: Pick<SleepSession, 'inBedMin' | 'correction'>): boolean {
  return session.inBedMin >= MIN_SCORED_MIN && !session.correction?.excluded;
}

/** One night's sessions, with a score and points on the one that is scored and null on the rest. */
export function scoreSessions<S extends SleepSession>(sessions: readonly S[]): S[] {
  const scored = pickMostSleep(sessions.filter(canBeScored));
  return sessions.map((session) => {
    const score = session === scored ? scoreOf(session) : null;
    return { ...session, score, points: score === null ? null : pointsFor(score) };
  });
}
