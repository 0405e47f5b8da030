import { MINUTE_MS } from '../time';
import type { Occurrence } from './occurrences';
import type { RunDoneEarly } from './schedule';

/**
 * Whether `done` has done the job of `run`. Undoing a delete gives a schedule a new id, so a run of
 * another schedule counts too, if `run` itself could have begun when that one did.
 */
export function isDoneEarly(run: Occurrence, done: RunDoneEarly): boolean {
  if (done.type !== run.type || done.at !== run.at) return false;
  const earliestStart = run.startsAt - run.wakeWindowMin * MINUTE_MS;
  return done.scheduleId === run.scheduleId || (done.startedAt ?? -Infinity) >= earliestStart;
}
