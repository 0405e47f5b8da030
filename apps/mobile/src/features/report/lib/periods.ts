import { addDays, DAYS_PER_WEEK, daysBetween, type LocalDate } from '@smart-mattress/domain';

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
    const to = addDays(lastDate, -weeksBack * DAYS_PER_WEEK);
    return { from: addDays(to, 1 - DAYS_PER_WEEK), to };
  }
  const firstOfMonth = (day: LocalDate): LocalDate => `${day.slice(0, 8)}01`;
  const from = firstOfMonth(date);
  return { from, to: addDays(firstOfMonth(addDays(from, 31)), -1) };
}

export function datesOf({ from, to }: Period): LocalDate[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, day) => addDays(from, day));
}

export function clampDate(date: LocalDate, { from, to }: Period): LocalDate {
  if (date < from) return from;
  return date > to ? to : date;
}

/** Undefined unless a link's parameter is a real calendar date. */
export function linkedDate(text: unknown): LocalDate | undefined {
  if (typeof text !== 'string' || Number.isNaN(Date.parse(text))) return undefined;
  return /^\d{4}-\d\d-\d\d$/.test(text) && addDays(text, 0) === text ? text : undefined;
}
