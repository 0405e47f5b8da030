import type { AwayRange } from '../schedule';
import { canBeScored, hasProvisionalPoints, pointsFor } from '../sleep';
import type { Correction, Night, ScoreInputs, SleepSession } from '../sleep';
import type { Instant, LocalDate } from '../time';

export const MAX_NIGHT_POINTS = pointsFor(100);
/** "Recently" means this many of the newest scored nights. */
export const RECENT_NIGHTS = 14;

export interface NightPoints {
  nightOf: LocalDate;
  points: number;
}

/** One line of the ledger. */
export interface Earning extends NightPoints {
  score: number;
  replacedShorter: boolean;
}

export type ScoredNight = Earning & ScoreInputs;

export interface SessionResult extends ScoreInputs {
  nightOf: LocalDate;
  score: number | null;
  points: number | null;
  correction: Correction | null;
}

/** Whether a night's scored session stands in for another that would have been scored alone. */
export function replacesShorter(night: readonly SessionResult[]): boolean {
  return night.filter(canBeScored).length > 1;
}

/** The ledger of these sessions, newest night first. */
export function earningsOf(sessions: readonly SessionResult[]): ScoredNight[] {
  const nights = new Map<LocalDate, SessionResult[]>();
  for (const session of sessions) {
    nights.set(session.nightOf, [...(nights.get(session.nightOf) ?? []), session]);
  }
  return sessions
    .flatMap(({ nightOf, score, points, inBedMin, asleepMin, deepMin, onsetMin }) => {
      if (score === null || points === null) return [];
      const replacedShorter = replacesShorter(nights.get(nightOf)!);
      return { nightOf, score, points, replacedShorter, inBedMin, asleepMin, deepMin, onsetMin };
    })
    .sort((a, b) => (a.nightOf < b.nightOf ? 1 : -1));
}

/** From the newest nights. There is one at most, since a night is over before the next begins. */
export function findProvisionalNight(nights: readonly Night[], now: Instant): LocalDate | null {
  return nights.find((night) => hasProvisionalPoints(night, now))?.nightOf ?? null;
}

export function sumPoints(items: readonly { points: number }[]): number {
  return items.reduce((sum, { points }) => sum + points, 0);
}

/** A range holds the night of its first day, and not that of the day of return. */
export function awayRangeOn(night: LocalDate, away: readonly AwayRange[]): AwayRange | undefined {
  return away.find(({ from, to }) => from <= night && night < to);
}

/** The sessions of a night away that the sleeper has not yet called theirs or someone else's. */
export function listUnconfirmed<S extends SleepSession>(
  { nightOf, sessions }: Night<S>,
  away: readonly AwayRange[],
): S[] {
  return awayRangeOn(nightOf, away) ? sessions.filter(({ correction }) => !correction) : [];
}
