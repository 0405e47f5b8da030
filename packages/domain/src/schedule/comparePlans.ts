import { DAY_MS, type Instant } from '../time';
import { isDoneEarly } from './isDoneEarly';
import { listOccurrences, nextOccurrence, type Occurrence } from './occurrences';
import type { SchedulePlan, ScheduleType } from './schedule';

/** Each list has the first such occurrence of each schedule, by time. */
export interface PlanDifference {
  /** Wanted, but the mattress will not do it. */
  missing: Occurrence[];
  /** No longer wanted, but the mattress will still do it. */
  leftOver: Occurrence[];
}

const COMPARED_DAYS = 35;

export function nextOfType(
  plan: SchedulePlan,
  type: ScheduleType,
  now: Instant,
): Occurrence | null {
  const ofType = plan.schedules.filter((schedule) => schedule.type === type);
  const next = nextOccurrence(ofType, plan.calendar, now);
  const isDone = next && plan.doneEarly?.some((done) => isDoneEarly(next, done));
  return isDone ? nextOfType(plan, type, next.at) : next;
}

/** What will run after `now` and within `days`. */
export function runsAhead(plan: SchedulePlan, now: Instant, days: number): Occurrence[] {
  return listOccurrences(plan.schedules, plan.calendar, now + 1, now + days * DAY_MS).filter(
    ({ skip }) => skip === null,
  );
}

/** The first run of each schedule that is in `these` and not in `those`. */
function onlyIn(these: Occurrence[], those: Occurrence[]): Occurrence[] {
  const shared = new Set(those.map(({ type, at }) => type + at));
  const firsts = new Map<string, Occurrence>();
  for (const run of these) {
    if (!shared.has(run.type + run.at) && !firsts.has(run.scheduleId)) {
      firsts.set(run.scheduleId, run);
    }
  }
  return [...firsts.values()];
}

/** Compares what happens and when, not ids, so a delete that was undone is no difference. */
export function comparePlans(
  wanted: SchedulePlan,
  held: SchedulePlan,
  now: Instant,
): PlanDifference {
  const wantedRuns = runsAhead(wanted, now, COMPARED_DAYS);
  const heldRuns = runsAhead(held, now, COMPARED_DAYS);
  return { missing: onlyIn(wantedRuns, heldRuns), leftOver: onlyIn(heldRuns, wantedRuns) };
}
