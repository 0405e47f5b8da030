// What makes a piece of advice unsafe or useless. Nights come oldest first.
import { clockMinutesAt, HEALTHY_RANGES, middleOf, sessionSpanOf, sleepHoursOf } from '../sleep';
import { MIN_USUAL_NIGHTS, typicalClockTime, USUAL_NIGHTS, type Night } from '../sleep';
import { DAYS_PER_WEEK } from '../time';

/** The middle of a late night with a long lie-in still falls before this begins. */
const DAY_SLEEP_MIDDLE = { from: 8 * 60, to: 21 * 60 };
const MIN_DAY_SLEEPS = 2;

/**
 * Whether under 85% of the time in bed was sleep on the last night, or over the last week or month.
 * More time in bed makes that worse. Missed time counts as awake here, to err on the safe side.
 */
export function liesAwake(nights: readonly Night[]): boolean {
  const sessions = nights.flatMap(({ main }) => main ?? []);
  return [1, DAYS_PER_WEEK, USUAL_NIGHTS].some((count) => {
    const sum = (total: 'asleepMin' | 'inBedMin'): number =>
      sessions.slice(-count).reduce((minutes, session) => minutes + session[total], 0);
    return 100 * sum('asleepMin') < HEALTHY_RANGES.efficiency.low * sum('inBedMin');
  });
}

export function isDaySleep({ main }: Night): boolean {
  if (!main) return false;
  const middle = clockMinutesAt(middleOf(sessionSpanOf(main)), main.utcOffsets);
  return middle >= DAY_SLEEP_MIDDLE.from && middle < DAY_SLEEP_MIDDLE.to;
}

/** Whether the sleeper has just slept by day, does so at times, or has no usual bedtime. */
export function keepsShiftHours(nights: readonly Night[]): boolean {
  const slept = nights.filter(({ sleeps }) => sleeps.length > 0).slice(-USUAL_NIGHTS);
  const bedtimes = slept.map((night) => sleepHoursOf(night)!.bedtime);
  return (
    slept.slice(-1).some(isDaySleep) ||
    slept.filter(isDaySleep).length >= MIN_DAY_SLEEPS ||
    (bedtimes.length >= MIN_USUAL_NIGHTS && typicalClockTime(bedtimes) === null)
  );
}
