import type { Plan } from '@smart-mattress/contract';
import { DAY_MS, HEATER_RUN_MS, listOccurrences, MAX_LATE_MS } from '@smart-mattress/domain';
import type { Instant, Occurrence } from '@smart-mattress/domain';

import { startAlarm } from './alarms';
import type { Moment } from './Clock';
import { startTimer } from './heat';
import type { Memory } from './memory';
import { addPastRun, createRun, isHandled, ON_TIME_MS } from './runs';

/** After a longer power cut, older misses go unreported. */
const MAX_LOOKBACK_MS = 400 * DAY_MS;

/** Each plan's occurrences in the span last asked for and the day after, since ticks ask often. */
const listings = new WeakMap<Plan, { from: Instant; to: Instant; occurrences: Occurrence[] }>();

/** Occurrences that are not skipped, have a set time after `after`, and start by `until`. */
export function listPlanned(plan: Plan | null, after: Instant, until: Instant): Occurrence[] {
  if (!plan) return [];
  const [from, end] = [after + 1, until + HEATER_RUN_MS + 1];
  let listing = listings.get(plan);
  if (!listing || from < listing.from || end > listing.to) {
    const to = end + DAY_MS;
    listing = { from, to, occurrences: listOccurrences(plan.schedules, plan, from, to) };
    listings.set(plan, listing);
  }
  return listing.occurrences.filter(
    ({ skip, at, startsAt }) => skip === null && at > after && startsAt <= until,
  );
}

function startOrMiss(memory: Memory, due: Occurrence, { now, outage }: Moment): Memory {
  const delay = outage && due.startsAt <= outage.to ? 'power' : 'clock';
  const cause = now - due.startsAt > ON_TIME_MS ? delay : null;
  if (due.type === 'heater' && now < due.at) return startTimer(memory, due, cause, now);
  if (due.type === 'alarm' && now - due.at <= MAX_LATE_MS) {
    return startAlarm(memory, due, cause, now);
  }
  return addPastRun(memory, createRun(memory, due, 'missed', cause));
}

/** Starts what has fallen due since the last step, and notes as missed what is too late. */
export function runTimetable(before: Memory, moment: Moment): Memory {
  const { now } = moment;
  const after = Math.max(Math.min(before.checkedUntil, now), now - MAX_LOOKBACK_MS);
  let memory = { ...before, checkedUntil: now };
  for (const due of listPlanned(memory.plan, after, now)) {
    if (!isHandled(memory, due)) memory = startOrMiss(memory, due, moment);
  }
  return memory;
}

/** The next start after `now`, or a day ahead when there is none by then. */
export function nextStart({ plan }: Memory, now: Instant): Instant {
  const starts = listPlanned(plan, now, now + DAY_MS).map(({ startsAt }) => startsAt);
  return Math.min(now + DAY_MS, ...starts.filter((startsAt) => startsAt > now));
}
