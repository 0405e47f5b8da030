import { listDates, daysBetween, type LocalDate } from '../time';

/** `YYYY-MM`. A night belongs to the month of its evening. */
export type SavingsMonth = string;

export const MONTHS_PER_YEAR = 12;

export function savingsMonthOf(night: LocalDate): SavingsMonth {
  return night.slice(0, 7);
}

export function shiftMonth(month: SavingsMonth, by: number): SavingsMonth {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + by);
  return savingsMonthOf(first.toISOString());
}

export function nightsOfMonth(month: SavingsMonth): LocalDate[] {
  const first = `${month}-01`;
  const length = daysBetween(first, `${shiftMonth(month, 1)}-01`);
  return listDates(first, length);
}
