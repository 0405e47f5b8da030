import holidayJp from '@holiday-jp/holiday_jp';
import { toIso, toWallTime } from '@smart-mattress/domain';
import type { AwayRange, Calendar, Instant, LocalDate, UtcOffset } from '@smart-mattress/domain';
import { LRUCache } from 'lru-cache';

import { offsetsBetween } from './zones';

export interface ZoneCalendar {
  utcOffsets: UtcOffset[];
  holidays: LocalDate[];
}

const HOLIDAYS = Object.keys(holidayJp.holidays);
const MONTHS_BEHIND = 2;
/** From the last day of a month this still reaches over 400 days. */
const MONTHS_AHEAD = 15;

export function calendarBetween(timeZone: string, from: Instant, to: Instant): ZoneCalendar {
  const [first, last] = [toIso(from).slice(0, 10), toIso(to).slice(0, 10)];
  return {
    utcOffsets: offsetsBetween(timeZone, from, to),
    holidays: HOLIDAYS.filter((date) => date >= first && date <= last),
  };
}

const months = new LRUCache<string, ZoneCalendar>({ max: 2000 });

/** What phones and controllers are handed. It rolls with the UTC month. */
export function calendarAt(timeZone: string, now: Instant): ZoneCalendar {
  const date = new Date(now);
  const [year, month] = [date.getUTCFullYear(), date.getUTCMonth()];
  const key = `${timeZone} ${year} ${month}`;
  let calendar = months.get(key);
  if (!calendar) {
    calendar = calendarBetween(
      timeZone,
      Date.UTC(year, month - MONTHS_BEHIND),
      Date.UTC(year, month + MONTHS_AHEAD),
    );
    months.set(key, calendar);
  }
  return calendar;
}

/** Not a spread: on Node 20, adding a field beside one is slow, and each save does it. */
export function withAway({ utcOffsets, holidays }: ZoneCalendar, away: AwayRange | null): Calendar {
  return { utcOffsets, holidays, away };
}

export function todayIn(timeZone: string, now: Instant): LocalDate {
  return toWallTime(calendarAt(timeZone, now).utcOffsets, now).date;
}

/** Only Japan's holidays are known, so no other zone has any. */
export function isHolidayIn(timeZone: string, date: LocalDate): boolean {
  return timeZone === 'Asia/Tokyo' && date in holidayJp.holidays;
}
