import type { LocalDate } from '../time';
import type { NightPoints } from './earnings';

export const MAX_WISHES = 100;
export const MAX_WISH_POINTS = 100_000;

/** A treat that the sleeper saves for. */
export interface Wish {
  id: string;
  name: string;
  points: number;
  /** The first night that counts. */
  from: LocalDate;
}

export interface FilledWish extends Wish {
  /** Stops at `points`. */
  saved: number;
  reachedOn: LocalDate | null;
}

/**
 * From the entries that are not provisional, newest first. Nothing is spent, so no wish depends on
 * another, and a night counts for every wish that has begun by then.
 */
export function fillWish(wish: Wish, settled: readonly NightPoints[]): FilledWish {
  let saved = 0;
  for (let index = settled.length - 1; index >= 0; index--) {
    const { nightOf, points } = settled[index]!;
    if (nightOf >= wish.from) saved += points;
    if (saved >= wish.points) return { ...wish, saved: wish.points, reachedOn: nightOf };
  }
  return { ...wish, saved, reachedOn: null };
}

/** By first night. The id breaks a tie, so that the server and every phone give the same order. */
export function sortWishes<W extends Wish>(wishes: readonly W[]): W[] {
  return [...wishes].sort((a, b) => (a.from + a.id < b.from + b.id ? -1 : 1));
}

/** The newest wish that is not reached, or else the newest. */
export function findCurrentWish<W extends Partial<FilledWish>>(
  oldestFirst: readonly W[],
): W | undefined {
  return oldestFirst.filter(({ reachedOn }) => !reachedOn).at(-1) ?? oldestFirst.at(-1);
}
