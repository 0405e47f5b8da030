import type { IDateParts, INotation } from '../notation';

const MONTHS =
  'January February March April May June July August September October November December'.split(
    ' ',
  );
const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

const monthName = ({ month }: IDateParts): string => MONTHS[month - 1] ?? '';
const monthShort = (date: IDateParts): string => monthName(date).slice(0, 3);

export const notation: INotation = {
  weekdays: {
    narrow: WEEKDAYS.map((name) => name.slice(0, 1)),
    short: WEEKDAYS.map((name) => name.slice(0, 3)),
    long: WEEKDAYS,
  },
  // A no-break space keeps each number with its unit.
  hours: (count) => `${count}\u00a0h`,
  minutes: (count) => `${count}\u00a0min`,
  unitGap: ' ',
  listGap: ', ',
  separator: ' · ',
  monthShort,
  month: (date) => `${monthName(date)} ${date.year}`,
  dateShort: (date) => `${date.day} ${monthShort(date)}`,
  dateWithWeekday: (date, weekday) => `${weekday} ${date.day} ${monthShort(date)}`,
  dateLong: (date) => `${date.day} ${monthName(date)} ${date.year}`,
  spanInMonth: (from, to) => `${from.day}–${to.day} ${monthShort(to)}`,
  spanGap: ' – ',
  withYear: (dates, year) => `${dates} ${year}`,
  yesterday: 'yesterday',
  today: 'today',
  tomorrow: 'tomorrow',
  once: 'Once',
  everyDay: 'Every day',
  workdays: 'Weekdays',
  weekends: 'Weekends',
};
