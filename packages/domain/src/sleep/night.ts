import type { Instant, LocalDate, UtcOffsets } from '../time';
import { clockMinutesAt } from './clockTimes';
import { isCorrected } from './correction';
import { closesAt, lastNightAt, noonAfter } from './nightOf';
import { pickMostSleep, sessionKindOf, type SessionKind, type SleepSession } from './session';

type Scored<S> = S & { score: number; points: number };

/** All that was recorded under one `nightOf`. Every list is by start. */
export interface Night<S extends SleepSession = SleepSession> {
  nightOf: LocalDate;
  /** Excluded ones too. No other field counts those. */
  sessions: S[];
  /** The sessions with sleep that are not naps. */
  sleeps: S[];
  naps: S[];
  /** The session that stands for the night. Null when there are only naps and lie-downs. */
  main: S | null;
  /** The session that earns the points. It is `main`, unless that is missing or outdone by a nap. */
  scored: Scored<S> | null;
  /** How much the sleeper slept: the sum over the sessions, naps included. */
  asleepMin: number;
  /** The part of `asleepMin` that was slept in naps. */
  napMin: number;
  missingMin: number;
  isCorrected: boolean;
}

/** A night whose main session has the score. Only these enter a usual, an average or a record. */
export type FullNight<N extends Night = Night> = N & {
  main: Scored<NonNullable<N['main']>>;
};

/** From the sessions of one night, in any order. There may be none. */
export function toNight<S extends SleepSession>(
  nightOf: LocalDate,
  unordered: readonly S[],
): Night<S> {
  const sessions = [...unordered].sort((a, b) => Date.parse(a.inBedAt) - Date.parse(b.inBedAt));
  const ofKind = (kind: SessionKind): S[] => sessions.filter((one) => sessionKindOf(one) === kind);
  const sum = (some: S[], total: 'asleepMin' | 'missingMin'): number =>
    some.reduce((minutes, session) => minutes + session[total], 0);
  const counted = sessions.filter(({ correction }) => !correction?.excluded);
  const [sleeps, naps] = [ofKind('sleep'), ofKind('nap')];
  const scored = counted.find((one): one is Scored<S> => one.score !== null) ?? null;
  const candidates = [...sleeps, ...ofKind('sleepless')];
  return {
    nightOf,
    sessions,
    sleeps,
    naps,
    main: candidates.find((session) => session === scored) ?? pickMostSleep(candidates),
    scored,
    asleepMin: sum(counted, 'asleepMin'),
    napMin: sum(naps, 'asleepMin'),
    missingMin: sum(counted, 'missingMin'),
    isCorrected: sessions.some(isCorrected),
  };
}

/** The nights that these sessions make, oldest first. */
export function groupIntoNights<S extends SleepSession>(sessions: readonly S[]): Night<S>[] {
  const byDate = new Map<LocalDate, S[]>();
  for (const session of sessions) {
    byDate.set(session.nightOf, [...(byDate.get(session.nightOf) ?? []), session]);
  }
  return [...byDate.keys()].sort().map((date) => toNight(date, byDate.get(date)!));
}

export function isFullNight<N extends Night>(night: N): night is FullNight<N> {
  return night.main !== null && night.main.score !== null;
}

/** Clock times, in minutes after midnight. Compare them with the functions of `clockTimes`. */
export interface SleepHours {
  bedtime: number;
  risingTime: number;
}

/** From the first and the last of `sleeps`. Null when there is none. */
export function sleepHoursOf({ sleeps }: Night): SleepHours | null {
  const [first, last] = [sleeps[0], sleeps.at(-1)];
  if (!first || !last) return null;
  return {
    bedtime: clockMinutesAt(Date.parse(first.inBedAt), first.utcOffsets),
    risingTime: clockMinutesAt(Date.parse(last.outOfBedAt), last.utcOffsets),
  };
}

function sessionClosesAt({ outOfBedAt, utcOffsets }: SleepSession): Instant {
  return closesAt(Date.parse(outOfBedAt), utcOffsets);
}

/** Once a sleep has closed, or else at noon the next day. `offsets` are the mattress's. */
function nightOverAt(night: Night, offsets: UtcOffsets): Instant {
  return Math.min(noonAfter(night.nightOf, offsets), ...night.sleeps.map(sessionClosesAt));
}

/** Whether its points may yet give way to a sleep's. They reach no goal, wish or milestone so far. */
export function hasProvisionalPoints(night: Night, now: Instant): boolean {
  return night.scored !== null && now < nightOverAt(night, night.scored.utcOffsets);
}

/** When the night's comment and notification are due. Null when nothing is scored. */
export function reportDueAt(night: Night): Instant | null {
  const { scored } = night;
  return scored && Math.max(sessionClosesAt(scored), nightOverAt(night, scored.utcOffsets));
}

export interface LastNight<N extends Night> {
  /** The date that "last night" means now, whether or not anything was recorded. */
  date: LocalDate;
  /** The newest night up to `date` that has a main session. Show an older one with its date. */
  latest: N | null;
}

/** From the newest few nights, oldest first. A nap or a lie-down is never last night. */
export function findLastNight<N extends Night>(
  nights: readonly N[],
  now: Instant,
  offsets: UtcOffsets,
): LastNight<N> {
  const slept = nights.filter((night) => isFullNight(night) && night.sleeps.length > 0);
  const date = lastNightAt(now, offsets, slept.at(-1)?.nightOf ?? null);
  const isTold = (night: N): boolean =>
    night.sleeps.length > 0 || (night.main !== null && now >= nightOverAt(night, offsets));
  const latest = nights.filter((night) => night.nightOf <= date && isTold(night)).at(-1);
  return { date, latest: latest ?? null };
}
