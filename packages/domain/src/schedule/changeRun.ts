import { daysBetween, type LocalDate, type WallTime } from '../time';
import { sortedUnique } from './fields';
import type { ScheduleFields } from './schedule';

/** A run can be moved within its own date, or to the day before or after. */
export function canLandOn(ownDate: LocalDate, date: LocalDate): boolean {
  return Math.abs(daysBetween(ownDate, date)) <= 1;
}

export function withSkip<Fields extends ScheduleFields>(
  schedule: Fields,
  date: LocalDate,
  isSkipped: boolean,
): Fields {
  const others = schedule.skipDates.filter((other) => other !== date);
  return { ...schedule, skipDates: isSkipped ? [...others, date].sort() : others };
}

/** With null, the run goes back to its usual time. */
export function withMove<Fields extends ScheduleFields>(
  schedule: Fields,
  date: LocalDate,
  to: WallTime | null,
): Fields {
  const others = schedule.moves.filter((move) => move.date !== date);
  return { ...schedule, moves: to ? [...others, { date, to: `${to.date}T${to.time}` }] : others };
}

/** Lifts a skip by date and a skip for a holiday. An away range is not the schedule's to lift. */
export function withRunRestored<Fields extends ScheduleFields>(
  schedule: Fields,
  date: LocalDate,
  holidays: readonly LocalDate[],
): Fields {
  const unskipped = withSkip(schedule, date, false);
  return schedule.skipHolidays && holidays.includes(date)
    ? { ...unskipped, keptHolidays: sortedUnique([...schedule.keptHolidays, date]) }
    : unskipped;
}

/** The three lists of exceptions, with the run of `date` back as the schedule usually has it. */
export function withoutExceptionOn(
  schedule: ScheduleFields,
  date: LocalDate,
): Pick<ScheduleFields, 'moves' | 'skipDates' | 'keptHolidays'> {
  const { moves, skipDates } = withMove(withSkip(schedule, date, false), date, null);
  return { moves, skipDates, keptHolidays: schedule.keptHolidays.filter((kept) => kept !== date) };
}
