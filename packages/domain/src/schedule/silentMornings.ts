import { DAY_MS, DAYS_PER_WEEK, daysBetween, toWallTime } from '../time';
import type { Instant, LocalDate } from '../time';
import { listOccurrences, type Occurrence } from './occurrences';
import { isSpent } from './once';
import type { SchedulePlan } from './schedule';

/** A rota's end is mentioned for this many days before it, and as many after. */
const ROTA_NOTICE_DAYS = 5;
const WORKING_DAYS = 5;

/**
 * The alarms of the coming week that would usually ring before the next one that does. An away
 * range is one reason, so only its first alarm is listed.
 */
export function listSilencedAlarms(plan: SchedulePlan, now: Instant): Occurrence[] {
  const alarms = plan.schedules.filter(({ type }) => type === 'alarm');
  const week = listOccurrences(alarms, plan.calendar, now + 1, now + DAYS_PER_WEEK * DAY_MS);
  const nextAt = week.find(({ skip }) => skip === null)?.at ?? Infinity;
  const firstAway = week.find(({ skip }) => skip === 'away');
  return week.filter((run) => run.at < nextAt && (run.skip !== 'away' || run === firstAway));
}

export interface RotaEnd {
  /** The alarm that has the last date. */
  scheduleId: string;
  date: LocalDate;
  isOver: boolean;
}

/**
 * The last date of all dated alarms together, when it is near. A lone date is not a rota, and nor
 * are dates beside an alarm for a whole working week.
 */
export function findRotaEnd({ schedules, calendar }: SchedulePlan, now: Instant): RotaEnd | null {
  const { utcOffsets } = calendar;
  // The server gives a spent schedule as switched off.
  const alarms = schedules.filter(
    (schedule) =>
      schedule.type === 'alarm' && (schedule.enabled || isSpent(schedule, utcOffsets, now)),
  );
  if (alarms.some(({ days }) => days.length >= WORKING_DAYS)) return null;
  const dated = alarms
    .filter(({ dates }) => dates.length > 0)
    .sort((a, b) => (a.dates.at(-1)! + a.time < b.dates.at(-1)! + b.time ? 1 : -1));
  const [last] = dated;
  if (!last || (dated.length === 1 && last.dates.length === 1)) return null;
  const date = last.dates.at(-1)!;
  if (Math.abs(daysBetween(toWallTime(utcOffsets, now).date, date)) > ROTA_NOTICE_DAYS) return null;
  return { scheduleId: last.id, date, isOver: isSpent(last, utcOffsets, now) };
}
