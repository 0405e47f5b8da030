import type { Locale } from '@smart-mattress/contract';
import {
  shiftDate,
  DAYS_PER_WEEK,
  daysBetween,
  weekdayOf,
  type LocalDate,
} from '@smart-mattress/domain';

import { notation as english } from './en/notation';
import { notation as japanese } from './ja/notation';
import type { IDateParts, INotation } from './notation';

export interface IFormat {
  /** 7 h 48 min, 7時間48分. Rounds to the minute. */
  duration: (minutes: number) => string;
  /** 2,846, or 28.7 with one decimal. */
  number: (value: number, decimals?: number) => string;
  /** T, Thu or Thursday; 0 is Sunday. */
  weekday: (day: number, width?: keyof INotation['weekdays']) => string;
  /** Every day, Weekdays, Weekends, Once (for none), Sun – Thu, or Mon, Wed, Fri. */
  weekdays: (days: readonly number[]) => string;
  /** 5 Jan, 1月5日 */
  dateShort: (date: LocalDate) => string;
  /** Tue 5 Jan, 1月5日（火） */
  dateWithWeekday: (date: LocalDate) => string;
  /** 5 January 2027, 2027年1月5日 */
  dateLong: (date: LocalDate) => string;
  /** 4–10 Jan, or 28 Dec – 3 Jan. */
  dateSpan: (from: LocalDate, to: LocalDate) => string;
  /** As `dateSpan`, with the year unless they end in that of `today`. */
  datesSeenFrom: (from: LocalDate, to: LocalDate, today: LocalDate) => string;
  /** The evening and the morning of a night: 5–6 Jan. */
  night: (nightOf: LocalDate) => string;
  /** January 2027, from a date or `YYYY-MM`. */
  month: (date: string) => string;
  /** Jan, from a date or `YYYY-MM`. */
  monthShort: (date: string) => string;
  /** yesterday, today, tomorrow, a weekday in the six days ahead, or else the date. */
  relativeDay: (date: LocalDate, today: LocalDate) => string;
  /** Work · Weekdays · Gentle, of the parts that are there. */
  list: (...parts: (string | false | null | undefined)[]) => string;
}

export const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];
/** Fewer days in a row are as quickly read one by one. */
const SHORTEST_DAY_SPAN = 4;

/** The first and last of days that follow one another, across the end of the week too. */
function findDaySpan(days: readonly number[]): [number, number] | null {
  const starts = days.filter((day) => !days.includes((day + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK));
  if (starts.length !== 1 || days.length < SHORTEST_DAY_SPAN) return null;
  return [starts[0]!, (starts[0]! + days.length - 1) % DAYS_PER_WEEK];
}

function partsOf(date: string): IDateParts {
  const [year = 0, month = 1, day = 1] = date.split('-').map(Number);
  return { year, month, day };
}

function formatNumber(value: number, decimals = 0): string {
  return value
    .toFixed(decimals)
    .replace(/^-?\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
}

function createFormat(notation: INotation): IFormat {
  const namedSets: Record<string, string> = {
    '': notation.once,
    '1234560': notation.everyDay,
    '12345': notation.workdays,
    '60': notation.weekends,
  };

  const format: IFormat = {
    number: formatNumber,
    list: (...parts) => parts.filter(Boolean).join(notation.separator),
    duration(minutes) {
      const total = Math.round(minutes);
      const [hours, rest] = [Math.floor(total / 60), total % 60];
      if (hours === 0) return notation.minutes(rest);
      if (rest === 0) return notation.hours(hours);
      return notation.hours(hours) + notation.unitGap + notation.minutes(rest);
    },
    weekday: (day, width = 'short') => notation.weekdays[width][day] ?? '',
    weekdays(days) {
      const ordered = MONDAY_FIRST.filter((day) => days.includes(day));
      const width = ordered.length === 1 ? 'long' : 'short';
      return (
        namedSets[ordered.join('')] ??
        findDaySpan(ordered)
          ?.map((day) => format.weekday(day))
          .join(notation.spanGap) ??
        ordered.map((day) => format.weekday(day, width)).join(notation.listGap)
      );
    },
    dateShort: (date) => notation.dateShort(partsOf(date)),
    dateWithWeekday: (date) =>
      notation.dateWithWeekday(partsOf(date), format.weekday(weekdayOf(date))),
    dateLong: (date) => notation.dateLong(partsOf(date)),
    dateSpan(from, to) {
      if (from === to) return format.dateShort(from);
      if (from.slice(0, 7) === to.slice(0, 7)) {
        return notation.spanInMonth(partsOf(from), partsOf(to));
      }
      return format.dateShort(from) + notation.spanGap + format.dateShort(to);
    },
    datesSeenFrom(from, to, today) {
      const { year } = partsOf(to);
      if (year === partsOf(today).year) return format.dateSpan(from, to);
      if (year === partsOf(from).year) return notation.withYear(format.dateSpan(from, to), year);
      return format.dateLong(from) + notation.spanGap + format.dateLong(to);
    },
    night: (nightOf) => format.dateSpan(nightOf, shiftDate(nightOf, 1)),
    month: (date) => notation.month(partsOf(date)),
    monthShort: (date) => notation.monthShort(partsOf(date)),
    relativeDay(date, today) {
      const ahead = daysBetween(today, date);
      const named = [notation.yesterday, notation.today, notation.tomorrow][ahead + 1];
      if (named) return named;
      if (ahead > 0 && ahead < DAYS_PER_WEEK) return format.weekday(weekdayOf(date), 'long');
      return format.dateWithWeekday(date);
    },
  };
  return format;
}

/** For code outside components; these use `useFormat`. */
export const FORMATS: Record<Locale, IFormat> = {
  en: createFormat(english),
  ja: createFormat(japanese),
};
