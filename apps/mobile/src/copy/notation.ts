export interface IDateParts {
  year: number;
  /** 1 is January. */
  month: number;
  day: number;
}

/**
 * How a language writes dates and durations. Written out, since `Intl` follows the phone's calendar
 * and is slow to start. Lists of weekdays begin on Sunday.
 */
export interface INotation {
  weekdays: Record<'narrow' | 'short' | 'long', readonly string[]>;
  hours: (count: number) => string;
  minutes: (count: number) => string;
  /** Between the hours and the minutes of a duration. */
  unitGap: string;
  listGap: string;
  /** Between the facts of one line. */
  separator: string;
  monthShort: (date: IDateParts) => string;
  month: (date: IDateParts) => string;
  dateShort: (date: IDateParts) => string;
  dateWithWeekday: (date: IDateParts, weekday: string) => string;
  dateLong: (date: IDateParts) => string;
  spanInMonth: (from: IDateParts, to: IDateParts) => string;
  spanGap: string;
  withYear: (dates: string, year: number) => string;
  yesterday: string;
  today: string;
  tomorrow: string;
  once: string;
  everyDay: string;
  workdays: string;
  weekends: string;
}
