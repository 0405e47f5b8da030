import type { AwayRange } from '../schedule';
import type { LocalDate } from '../time';
import type { Earning } from './earnings';
import { savingsMonthOf, type SavingsMonth } from './months';

/** Its lists are newest first. */
export interface Ledger {
  /** The server's sum of the entries. */
  balance: number;
  entries: Earning[];
  /** Corrected nights that have no entry, such as one that was someone else's. */
  correctedEmptyNights: LocalDate[];
}

export interface MonthTotal {
  month: SavingsMonth;
  points: number;
  entries: Earning[];
}

/** A ledger, sorted for goals, wishes, skies and records. Its lists are newest first. */
export interface Tally extends Ledger {
  /** The entry of a night that is not over. It is in the balance, and counts nowhere else. */
  provisional: Earning | null;
  /** All the other entries. */
  settled: Earning[];
  /** Only the months that have a settled entry. */
  months: MonthTotal[];
  firstNight: LocalDate | null;
  /** Planned beforehand or marked afterwards. They may overlap. */
  away: readonly AwayRange[];
}

function groupByMonth(entries: readonly Earning[]): MonthTotal[] {
  const months: MonthTotal[] = [];
  let total: MonthTotal | undefined;
  for (const entry of entries) {
    const month = savingsMonthOf(entry.nightOf);
    if (total?.month !== month) {
      total = { month, points: 0, entries: [] };
      months.push(total);
    }
    total.points += entry.points;
    total.entries.push(entry);
  }
  return months;
}

export function tallyOf(
  ledger: Ledger,
  away: readonly AwayRange[],
  provisionalNight: LocalDate | null,
): Tally {
  const { entries } = ledger;
  const settled = entries.filter(({ nightOf }) => nightOf !== provisionalNight);
  return {
    ...ledger,
    provisional: entries.find(({ nightOf }) => nightOf === provisionalNight) ?? null,
    settled,
    months: groupByMonth(settled),
    firstNight: entries.at(-1)?.nightOf ?? null,
    away,
  };
}

export function totalIn(month: SavingsMonth, months: readonly MonthTotal[]): MonthTotal {
  return months.find((total) => total.month === month) ?? { month, points: 0, entries: [] };
}
