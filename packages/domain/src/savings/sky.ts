import type { LocalDate } from '../time';
import { awayRangeOn, findBestNight, type Earning } from './earnings';
import { nightsOfMonth, savingsMonthOf, shiftMonth, type SavingsMonth } from './months';
import { totalIn, type Tally } from './tally';
import type { FilledWish } from './wishes';

export interface SkyNight {
  nightOf: LocalDate;
  /** Every settled entry is a star, even one of 0 points. `empty` includes the nights to come. */
  state: 'star' | 'provisional' | 'away' | 'empty';
  points: number;
  isBest: boolean;
  reachedWish: boolean;
}

export interface Sky {
  month: SavingsMonth;
  /** Every night of the month, from the first. */
  nights: SkyNight[];
  starCount: number;
  points: number;
  best: Earning | null;
  /** Points more than in the month before. Null when that one has no star. */
  change: number | null;
  /** Those that were reached in this month. */
  wishes: FilledWish[];
}

export function skyOf(month: SavingsMonth, tally: Tally, allWishes: readonly FilledWish[]): Sky {
  const { entries, points } = totalIn(month, tally.months);
  const before = totalIn(shiftMonth(month, -1), tally.months);
  const best = findBestNight(entries);
  const wishes = allWishes.filter(({ reachedOn }) => reachedOn?.startsWith(month));

  function stateWithoutStar(night: LocalDate): SkyNight['state'] {
    if (night === tally.provisional?.nightOf) return 'provisional';
    return awayRangeOn(night, tally.away) ? 'away' : 'empty';
  }

  const nights = nightsOfMonth(month).map((night): SkyNight => {
    const entry = entries.find(({ nightOf }) => nightOf === night);
    return {
      nightOf: night,
      state: entry ? 'star' : stateWithoutStar(night),
      points: entry?.points ?? 0,
      isBest: night === best?.nightOf,
      reachedWish: wishes.some(({ reachedOn }) => reachedOn === night),
    };
  });
  const change = before.entries.length > 0 ? points - before.points : null;
  return { month, nights, starCount: entries.length, points, best, change, wishes };
}

/** Last night's month, so that a finished sky stays for a day and its last star is seen to arrive. */
export function currentSkyMonth({ entries }: Tally, lastNight: LocalDate): SavingsMonth {
  const newest = entries[0]?.nightOf ?? lastNight;
  return savingsMonthOf(newest > lastNight ? newest : lastNight);
}
