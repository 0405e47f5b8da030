import type { CalendarDay } from './calendarDays';

/** The marks that a day can carry, each with its icon, in the order in which they are shown. */
export const MARK_ICONS = {
  away: 'briefcase',
  holiday: 'flag',
  moved: 'corner-up-right',
  skipped: 'slash',
  warmUp: 'thermometer',
} as const;

export type DayMark = keyof typeof MARK_ICONS;

/** The marks that any of `days` carries. */
export function listMarks(days: readonly CalendarDay[]): DayMark[] {
  const runs = days.flatMap((day) => day.runs);
  const willRun = runs.filter(({ skip }) => skip === null);
  const isShown: Record<DayMark, boolean> = {
    away: days.some(({ isAway }) => isAway),
    holiday: days.some(({ isHoliday }) => isHoliday),
    moved: willRun.some(({ isMoved }) => isMoved) || days.some((day) => day.movedAway.length > 0),
    skipped: runs.some(({ skip }) => skip === 'date'),
    warmUp: willRun.some(({ type }) => type === 'heater'),
  };
  return (Object.keys(MARK_ICONS) as DayMark[]).filter((mark) => isShown[mark]);
}
