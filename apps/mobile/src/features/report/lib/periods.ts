import {
  listDates,
  shiftDate,
  DAYS_PER_WEEK,
  daysBetween,
  nightsOfMonth,
  savingsMonthOf,
  type LocalDate,
} from '@smart-mattress/domain';

export type PeriodKind = 'week' | 'month';

/** Both dates are included. */
export interface Period {
  from: LocalDate;
  to: LocalDate;
}

/** Weeks count back from `lastDate`, so the newest is always seven nights that have happened. */
export function periodOf(kind: PeriodKind, date: LocalDate, lastDate: LocalDate): Period {
  if (kind === 'week') {
    const weeksBack = Math.floor(daysBetween(date, lastDate) / DAYS_PER_WEEK);
    const to = shiftDate(lastDate, -weeksBack * DAYS_PER_WEEK);
    return { from: shiftDate(to, 1 - DAYS_PER_WEEK), to };
  }
  const nights = nightsOfMonth(savingsMonthOf(date));
  return { from: nights[0]!, to: nights.at(-1)! };
}

export function datesOf({ from, to }: Period): LocalDate[] {
  return listDates(from, daysBetween(from, to) + 1);
}

export function clampDate(date: LocalDate, { from, to }: Period): LocalDate {
  if (date < from) return from;
  return date > to ? to : date;
}
