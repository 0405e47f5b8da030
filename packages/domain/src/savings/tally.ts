import type { AwayRange } from '../schedule';
import type { LocalDate } from '../time';
import { earningsOf, sumPoints } from './earnings';
import type { Earning, ScoredNight, SessionResult } from './earnings';
import { milestonesReached, type Milestone } from './milestones';
import { savingsMonthOf, type SavingsMonth } from './months';
import { extendStreaks, NO_STREAKS, type Streaks } from './streak';

/** The tally keeps at least this many entries, which is as far back as a goal's suggestion looks. */
export const KEPT_NIGHTS = 28;

export interface MonthTotal {
  month: SavingsMonth;
  points: number;
}

/** A whole history, summed up small. Nothing in it depends on today's date. Lists are newest first. */
export interface Tally {
  balance: number;
  /** The entries of the newest months, each month whole. */
  recent: ScoredNight[];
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

function monthTotalsOf(ledger: readonly Earning[]): MonthTotal[] {
  const totals = new Map<SavingsMonth, number>();
  for (const { nightOf, points } of ledger) {
    const month = savingsMonthOf(nightOf);
    totals.set(month, (totals.get(month) ?? 0) + points);
  }
  return Array.from(totals, ([month, points]) => ({ month, points }));
}

export function tallyOf(sessions: readonly SessionResult[], away: readonly AwayRange[]): Tally {
  const ledger = earningsOf(sessions);
  const keptFrom = savingsMonthOf(ledger[KEPT_NIGHTS - 1]?.nightOf ?? '');
  return {
    balance: sumPoints(ledger),
    recent: ledger.filter(({ nightOf }) => nightOf >= keptFrom),
    months: monthTotalsOf(ledger),
    milestones: milestonesReached(ledger),
    firstNight: ledger.at(-1)?.nightOf ?? null,
    best: ledger.reduce<Earning | null>(
      (best, entry) => (entry.points > (best?.points ?? 0) ? entry : best),
      null,
    ),
    earlierStreaks: ledger
      .slice(1)
      .reduceRight((streaks, entry) => extendStreaks(streaks, entry, away), NO_STREAKS),
    away,
  };
}
