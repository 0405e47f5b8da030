import type { AwayRange } from '../schedule';
import type { LocalDate } from '../time';
import type { Earning, ScoredNight } from './earnings';
import { milestonesReached, type Milestone } from './milestones';
import { savingsMonthOf, type SavingsMonth } from './months';
import { extendStreaks, NO_STREAKS, type Streaks } from './streak';

export interface MonthTotal {
  month: SavingsMonth;
  points: number;
}

export interface Ledger {
  /** The server's sum of the entries. */
  balance: number;
  /** Newest first. */
  entries: ScoredNight[];
}

/** A ledger with its statistics. Nothing in it depends on today's date. Lists are newest first. */
export interface Tally extends Ledger {
  /** Only months that have an entry. */
  months: MonthTotal[];
  milestones: Milestone[];
  firstNight: LocalDate | null;
  /** Of equally good nights, the newest. */
  best: Earning | null;
  /** Without the newest entry, which `streaksAt` adds. */
  earlierStreaks: Streaks;
  away: readonly AwayRange[];
}

function monthTotalsOf(entries: readonly Earning[]): MonthTotal[] {
  const totals = new Map<SavingsMonth, number>();
  for (const { nightOf, points } of entries) {
    const month = savingsMonthOf(nightOf);
    totals.set(month, (totals.get(month) ?? 0) + points);
  }
  return Array.from(totals, ([month, points]) => ({ month, points }));
}

export function tallyOf({ balance, entries }: Ledger, away: readonly AwayRange[]): Tally {
  return {
    balance,
    entries,
    months: monthTotalsOf(entries),
    milestones: milestonesReached(entries),
    firstNight: entries.at(-1)?.nightOf ?? null,
    best: entries.reduce<Earning | null>(
      (best, entry) => (entry.points > (best?.points ?? 0) ? entry : best),
      null,
    ),
    earlierStreaks: entries
      .slice(1)
      .reduceRight((streaks, entry) => extendStreaks(streaks, entry, away), NO_STREAKS),
    away,
  };
}
