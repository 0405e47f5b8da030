import type { AwayRange } from '../schedule';
import { canBeScored, hasProvisionalPoints, pointsFor, sessionKindOf } from '../sleep';
import type { Night, SessionKind, SleepSession } from '../sleep';
import type { Instant, LocalDate } from '../time';

export const MAX_NIGHT_POINTS = pointsFor(100);
/** "Recently" means this many of the newest scored nights. */
export const RECENT_NIGHTS = 14;

export interface NightPoints {
  nightOf: LocalDate;
  points: number;
}

/** One entry of the ledger. */
export interface Earning extends NightPoints {
  score: number;
  /** Of the session that was scored. */
  kind: SessionKind;
  isCorrected: boolean;
  replacedShorter: boolean;
}

/** Whether a night's scored session stands in for another that would have been scored alone. */
export function replacesShorter(sessions: readonly SleepSession[]): boolean {
  return sessions.filter(canBeScored).length > 1;
}

/** Null when nothing of the night is scored. */
export function earningOf({ nightOf, scored, sessions, isCorrected }: Night): Earning | null {
  if (!scored) return null;
  const { score, points } = scored;
  const replacedShorter = replacesShorter(sessions);
  return { nightOf, points, score, kind: sessionKindOf(scored), isCorrected, replacedShorter };
}

/** False for the entry of a nap or a lie-down, which enters no pace and no record. */
export function isFullNightEarning({ kind }: Earning): boolean {
  return kind === 'sleep' || kind === 'sleepless';
}

/** Of equally good nights, the newest. Null when none earned a point. */
export function findBestNight(newestFirst: readonly Earning[]): Earning | null {
  return newestFirst.reduce<Earning | null>(
    (best, entry) =>
      entry.points > (best?.points ?? 0) && isFullNightEarning(entry) ? entry : best,
    null,
  );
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
