import { DAY_MS } from './units';

/** A calendar date, `YYYY-MM-DD`. Such strings sort in date order. */
export type LocalDate = string;

/** Milliseconds since 1970 UTC. */
export type Instant = number;

export function toIso(instant: Instant): string {
  return new Date(instant).toISOString();
}

export function twoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

/** The date part of `toIso`, in a third of its time. Listing runs makes many. */
export function toUtcDate(instant: Instant): LocalDate {
  const date = new Date(instant);
  const year = date.getUTCFullYear();
  return year >= 1000 && year <= 9999
    ? `${year}-${twoDigits(date.getUTCMonth() + 1)}-${twoDigits(date.getUTCDate())}`
    : toIso(instant).slice(0, 10);
}

export function shiftDate(date: LocalDate, days: number): LocalDate {
  return toUtcDate(Date.parse(date) + days * DAY_MS);
}

export function listDates(first: LocalDate, length: number): LocalDate[] {
  return Array.from({ length }, (_, day) => shiftDate(first, day));
}

export function daysBetween(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** 0 is Sunday. */
export function weekdayOf(date: LocalDate): number {
  return new Date(date).getUTCDay();
}
