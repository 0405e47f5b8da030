import type { LocalDate, Tally } from '@smart-mattress/domain';

/** What the sleeper had when they last looked. */
export interface Seen {
  balance: number;
  /** The points of each night from `since` on. */
  nights: Record<LocalDate, number>;
  since: LocalDate;
}

export interface NewPoints {
  points: number;
  nights: LocalDate[];
}

export function seenOf({ balance, recent, firstNight }: Tally): Seen {
  const oldest = recent.at(-1)?.nightOf ?? null;
  return {
    balance,
    nights: Object.fromEntries(recent.map(({ nightOf, points }) => [nightOf, points])),
    since: oldest === null || oldest === firstNight ? '' : oldest,
  };
}

export function newSince(seen: Seen, { balance, recent }: Tally): NewPoints {
  return {
    points: Math.max(0, balance - seen.balance),
    nights: recent
      .filter(
        ({ nightOf, points }) => nightOf >= seen.since && points > (seen.nights[nightOf] ?? 0),
      )
      .map(({ nightOf }) => nightOf),
  };
}
