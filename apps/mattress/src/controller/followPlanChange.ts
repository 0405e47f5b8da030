import type { Plan } from '@smart-mattress/contract';
import { DAY_MS, findReplacedRun, HOUR_MS, MAX_LATE_MS } from '@smart-mattress/domain';
import { occurrenceOn, type Instant, type Occurrence } from '@smart-mattress/domain';

import { startAlarm } from './alarms';
import { startTimer } from './heat';
import type { Alarm, Memory, Run } from './memory';
import { addPastRun, createRun, endRun, isHandled, isSameRun, listRuns, ON_TIME_MS } from './runs';
import { withoutRun } from './runs';
import { readsEmpty } from './sensor';
import { listPlanned } from './timetable';

/** A deleted alarm up to this long after a new one is taken to have been replaced by it. */
const REPLACEMENT_SPAN_MS = 3 * HOUR_MS;

function listAlarms(plan: Plan | null, after: Instant, until: Instant): Occurrence[] {
  return listPlanned(plan, after, until).filter(({ type }) => type === 'alarm');
}

/** Under any id, so that a delete that was undone makes no difference. */
function hasAlarmAt(plan: Plan | null, at: Instant): boolean {
  return listAlarms(plan, at - 1, at).length > 0;
}

/** Runs that the old plan was about to start late, as at a boot, and that the new plan lacks. */
function listDroppedLateStarts({ plan }: Memory, starting: readonly Run[]): Run[] {
  return starting.filter(
    ({ type, at, cause }) =>
      (cause === 'power' || cause === 'clock') &&
      !listPlanned(plan, at - 1, at).some((run) => run.type === type && run.at === at),
  );
}

function markMissed(memory: Memory, run: Run): Memory {
  return addPastRun(withoutRun(memory, run), createRun(memory, run, 'missed', run.cause));
}

/** A new time or new days leave a running alarm wanted: the edit is for the mornings to come. */
function isWanted(plan: Plan | null, alarm: Alarm): boolean {
  const schedule = plan?.schedules.find(({ id }) => id === alarm.scheduleId);
  const isOn = plan && schedule?.enabled && schedule.type === 'alarm';
  return (isOn && !occurrenceOn(schedule, plan, alarm.date)?.skip) || hasAlarmAt(plan, alarm.at);
}

function markWithdrawnAlarms(memory: Memory, previous: Plan | null): Memory {
  const alarms = memory.alarms.map((alarm) => ({
    ...alarm,
    isWithdrawn: !isWanted(memory.plan, alarm) && (alarm.isWithdrawn || isWanted(previous, alarm)),
  }));
  return { ...memory, alarms };
}

/** When the sleeper asked for the run. A plan that does not say was saved just now. */
function askedAtOf(plan: Plan | null, run: Occurrence, now: Instant): Instant {
  const activeFrom = plan?.schedules.find(({ id }) => id === run.scheduleId)?.activeFrom;
  if (!activeFrom) return now;
  return Math.max(Date.parse(activeFrom), Date.parse(plan.settingsSavedAt ?? activeFrom));
}

/** A running timer takes its new level, or ends with its schedule. A new one runs what is left. */
function followTimers(before: Memory, now: Instant): Memory {
  const midRun = listPlanned(before.plan, now, now);
  let memory = before;
  for (const timer of memory.timers) {
    if (!midRun.some((run) => isSameRun(run, timer))) {
      memory = endRun(memory, timer, 'cancelled', now);
    }
  }
  for (const run of midRun) {
    const cancelled = memory.pastRuns.find(
      (past) => isSameRun(past, run) && past.ending === 'cancelled',
    );
    if (cancelled) {
      // Switched off and on again, it carries on as the same run.
      const pastRuns = memory.pastRuns.filter((past) => past !== cancelled);
      memory = startTimer(
        { ...memory, pastRuns },
        run,
        cancelled.cause,
        cancelled.startedAt ?? now,
      );
    } else if (!isHandled(memory, run)) {
      const dueAt = Math.max(run.startsAt, askedAtOf(memory.plan, run, now));
      memory = startTimer(memory, run, now - dueAt > ON_TIME_MS ? 'lateArrival' : null, now);
    }
  }
  const timers = memory.timers.map((timer) => ({
    ...timer,
    level: midRun.find((run) => isSameRun(run, timer))?.level ?? timer.level,
  }));
  return { ...memory, timers };
}

/** Whether an alarm that the new plan drops has already woken the sleeper, no earlier than `run`. */
function hasRungInItsPlace(memory: Memory, run: Occurrence): boolean {
  return listRuns(memory).some(
    ({ kind, at }) =>
      kind === 'rang' && at >= run.at && (at === run.at || !hasAlarmAt(memory.plan, at)),
  );
}

/** Whether the new plan has taken away, in favour of `run`, an alarm set for after `rungUntil`. */
function replacesWaitingAlarm(
  memory: Memory,
  previous: Plan | null,
  run: Occurrence,
  rungUntil: Instant,
): boolean {
  const earlierVersion = previous?.schedules.find(({ id }) => id === run.scheduleId);
  const edited = previous && earlierVersion && findReplacedRun(earlierVersion, previous, run);
  const isNew = !hasAlarmAt(previous, run.at);
  const following = listAlarms(previous, rungUntil, run.at + REPLACEMENT_SPAN_MS);
  return [...(edited ? [edited] : []), ...following]
    .filter(({ at }) => isNew && at > rungUntil)
    .some((waiting) => !hasAlarmAt(memory.plan, waiting.at));
}

function ringLateArrivals(
  before: Memory,
  previous: Plan | null,
  rungUntil: Instant,
  now: Instant,
): Memory {
  let memory = before;
  for (const run of listAlarms(memory.plan, now - DAY_MS, now)) {
    const wasAskedInTime = askedAtOf(memory.plan, run, now) < run.at;
    if (!wasAskedInTime || isHandled(memory, run) || hasRungInItsPlace(memory, run)) continue;
    const lateBy = now - run.at;
    const isLastChance =
      !readsEmpty(memory, now) && replacesWaitingAlarm(memory, previous, run, rungUntil);
    if (lateBy <= MAX_LATE_MS || isLastChance) {
      memory = startAlarm(memory, run, lateBy > ON_TIME_MS ? 'lateArrival' : null, now);
    }
  }
  return memory;
}

/**
 * Brings what is running in line with a plan that has just replaced `previous`. `begun` is what was
 * under way before this step. Anything else has yet to make a sound or heat.
 */
export function followPlanChange(
  before: Memory,
  previous: Plan | null,
  begun: readonly Run[],
  now: Instant,
): Memory {
  const starting = [...before.alarms, ...before.timers].filter(
    (run) => !begun.some((other) => isSameRun(other, run)),
  );
  const dropped = listDroppedLateStarts(before, starting);
  const rungUntil = Math.min(now, ...dropped.map(({ at }) => at - 1));
  const memory = markWithdrawnAlarms(dropped.reduce(markMissed, before), previous);
  return ringLateArrivals(followTimers(memory, now), previous, rungUntil, now);
}
