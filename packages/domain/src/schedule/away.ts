import { toInstant, type Instant, type UtcOffsets } from '../time';
import { AWAY_BOUNDARY, listOccurrences, nextOccurrence, type Occurrence } from './occurrences';
import type { AwayRange, SchedulePlan } from './schedule';

export const MAX_AWAY_DAYS = 366;

export interface AwayEffect {
  /** What would otherwise have run, from now on. */
  skipped: Occurrence[];
  /** The first run after the range. */
  resumesWith: Occurrence | null;
}

export function awayEndsAt({ to }: AwayRange, offsets: UtcOffsets): Instant {
  return toInstant(offsets, to, AWAY_BOUNDARY);
}

export function effectOfAway(plan: SchedulePlan, away: AwayRange, now: Instant): AwayEffect {
  const calendar = { ...plan.calendar, away: null };
  const start = Math.max(now + 1, toInstant(calendar.utcOffsets, away.from, AWAY_BOUNDARY));
  const end = Math.max(now + 1, awayEndsAt(away, calendar.utcOffsets));
  return {
    skipped: listOccurrences(plan.schedules, calendar, start, end).filter(({ skip }) => !skip),
    resumesWith: nextOccurrence(plan.schedules, calendar, end - 1),
  };
}
