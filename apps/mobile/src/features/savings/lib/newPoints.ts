import type { Ledger, LocalDate } from '@smart-mattress/domain';

import type { SavingsSeen } from '@/store/preferences';

/** A late upload of an older night than these adds to the new points, but its line is not marked. */
const REMEMBERED_NIGHTS = 60;

export interface NewPoints {
  points: number;
  nights: LocalDate[];
}

export function seenOf({ balance, entries }: Ledger): SavingsSeen {
  const remembered = entries.slice(0, REMEMBERED_NIGHTS);
  return {
    balance,
    nights: Object.fromEntries(remembered.map(({ nightOf, points }) => [nightOf, points])),
    since: entries.length > remembered.length ? remembered.at(-1)!.nightOf : '',
  };
}

export function newSince(seen: SavingsSeen, { balance, entries }: Ledger): NewPoints {
  return {
    points: Math.max(0, balance - seen.balance),
    nights: entries
      .filter(
        ({ nightOf, points }) => nightOf >= seen.since && points > (seen.nights[nightOf] ?? 0),
      )
      .map(({ nightOf }) => nightOf),
  };
}
