import type { FilledWish, LocalDate, Tally } from '@smart-mattress/domain';

import type { SavingsSeen } from '@/store/preferences';

/** A late upload of an older night than these adds to the new points, but its line is not marked. */
const REMEMBERED_NIGHTS = 60;

export interface SavingsNews {
  points: number;
  nights: LocalDate[];
  /** The wish to celebrate. */
  reachedWish: FilledWish | undefined;
}

interface SavingsNow {
  tally: Tally;
  wishes: readonly FilledWish[];
}

function settledBalanceOf({ balance, provisional }: Tally): number {
  return balance - (provisional?.points ?? 0);
}

export function seenOf({ tally, wishes }: SavingsNow, before: SavingsSeen | null): SavingsSeen {
  const remembered = tally.settled.slice(0, REMEMBERED_NIGHTS);
  // A wish that a correction opens again has had its celebration.
  const wasReached = ({ id, reachedOn }: FilledWish): boolean =>
    reachedOn !== null || before?.wishes?.[id] === true;
  return {
    balance: settledBalanceOf(tally),
    nights: Object.fromEntries(remembered.map(({ nightOf, points }) => [nightOf, points])),
    since: tally.settled.length > remembered.length ? remembered.at(-1)!.nightOf : '',
    wishes: Object.fromEntries(wishes.map((wish) => [wish.id, wasReached(wish)])),
  };
}

/** On a phone's first visit, only last night is news. */
export function seenBeforeFirstVisit(savings: SavingsNow, lastNight: LocalDate): SavingsSeen {
  const seen = seenOf(savings, null);
  const { [lastNight]: lastPoints = 0, ...nights } = seen.nights;
  return { ...seen, nights, balance: seen.balance - lastPoints };
}

export function newsSince(seen: SavingsSeen, { tally, wishes }: SavingsNow): SavingsNews {
  return {
    points: Math.max(0, settledBalanceOf(tally) - seen.balance),
    nights: tally.settled
      .filter(
        ({ nightOf, points }) => nightOf >= seen.since && points > (seen.nights[nightOf] ?? -1),
      )
      .map(({ nightOf }) => nightOf),
    reachedWish: wishes.find(({ id, reachedOn }) => reachedOn && seen.wishes?.[id] === false),
  };
}
