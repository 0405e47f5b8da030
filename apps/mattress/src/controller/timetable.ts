import { hash } from 'node:crypto';

import type { Plan, ScheduleEvent } from '@smart-mattress/contract';
import { DAY_MS, HEATER_RUN_MIN, listOccurrences, MINUTE_MS } from '@smart-mattress/domain';
import { startOf, toIso } from '@smart-mattress/domain';
import type { Instant, Occurrence, ScheduleType } from '@smart-mattress/domain';

import type { Memory, Run } from './memory';

export type Outcome = Occurrence & { kind: ScheduleEvent['kind'] };

/** A step's new memory, and the occurrences that it started or found missed. */
export interface Step {
  memory: Memory;
  outcomes: Outcome[];
}

const MAX_LATE_MS = MINUTE_MS;
const HEATER_RUN_MS = HEATER_RUN_MIN * MINUTE_MS;
/** After a longer power cut, older misses go unreported. */
const MAX_LOOKBACK_MS = 400 * DAY_MS;
/** Ten days of a full plan. By count, since a clock that jumps must not be able to erase them. */
const REMEMBERED_STARTS = 100;

function keyOf({ scheduleId, at }: Run): string {
  return `${scheduleId}@${at}`;
}

/** With the type: a timer that has warmed and is then made an alarm for its end has yet to ring. */
function markOf(occurrence: Occurrence): string {
  return `${occurrence.type} ${keyOf(occurrence)}`;
}

function startOfMark(mark: string): Instant {
  return startOf(mark.split(' ')[0] as ScheduleType, Number(mark.split('@').at(-1)));
}

/** Occurrences that are not skipped and start in [from, to]. */
function startingWithin(plan: Plan | null, from: Instant, to: Instant): Occurrence[] {
  if (!plan) return [];
  return listOccurrences(plan.schedules, plan, from, to + HEATER_RUN_MS + 1).filter(
    ({ skip, startsAt }) => skip === null && startsAt >= from && startsAt <= to,
  );
}

function heatersMidRun(plan: Plan | null, now: Instant): Occurrence[] {
  return startingWithin(plan, now - HEATER_RUN_MS, now).filter(({ at }) => now < at);
}

function report({ memory, outcomes }: Step, outcome: Outcome): Step {
  const { kind, scheduleId, at } = outcome;
  // The same occurrence gives the same id, so the server stores it once even after a reset.
  const name = `${memory.plan?.linkId} ${markOf(outcome)} ${kind}`;
  const id = hash('sha256', name).slice(0, 32);
  const events = [...memory.events, { id, scheduleId, kind, at: toIso(at) }];
  return { memory: { ...memory, events }, outcomes: [...outcomes, outcome] };
}

function switchOn(memory: Memory, occurrence: Occurrence, now: Instant): Memory {
  const { type, scheduleId, at, level } = occurrence;
  return type === 'alarm'
    ? { ...memory, rings: [...memory.rings, { scheduleId, at, level, from: now }] }
    : { ...memory, timers: [...memory.timers, { scheduleId, at, level }] };
}

function start({ memory, outcomes }: Step, occurrence: Occurrence, now: Instant): Step {
  const started = [...memory.started, markOf(occurrence)].slice(-REMEMBERED_STARTS);
  return report(
    { memory: { ...switchOn(memory, occurrence, now), started }, outcomes },
    { ...occurrence, kind: occurrence.type === 'alarm' ? 'rang' : 'warmed' },
  );
}

/** Starts what is due, and reports what fell due too long ago. */
export function runTimetable(memory: Memory, now: Instant): Step {
  const unchecked = Math.max(memory.checkedUntil + 1, now - MAX_LOOKBACK_MS);
  const checkedUntil = Math.max(memory.checkedUntil, now);
  let step: Step = { memory: { ...memory, checkedUntil }, outcomes: [] };
  for (const due of startingWithin(memory.plan, Math.min(unchecked, now - MAX_LATE_MS), now)) {
    if (memory.started.includes(markOf(due))) continue;
    const isInTime = now - due.startsAt <= MAX_LATE_MS;
    step = isInTime ? start(step, due, now) : report(step, { ...due, kind: 'missed' });
  }
  return step;
}

/**
 * Brings the heat in line with a plan that has just replaced `previous`: a running timer takes its
 * new level or ends with its schedule, and one that is new mid-run runs the remainder.
 */
export function followPlanChange(memory: Memory, previous: Plan | null, now: Instant): Step {
  const midRun = heatersMidRun(memory.plan, now);
  const timers = memory.timers.flatMap((timer) =>
    midRun.filter((run) => keyOf(run) === keyOf(timer)).map(({ level }) => ({ ...timer, level })),
  );
  const known = [...heatersMidRun(previous, now), ...timers].map(keyOf);
  let step: Step = { memory: { ...memory, timers }, outcomes: [] };
  for (const run of midRun.filter((candidate) => !known.includes(keyOf(candidate)))) {
    // Switched off and on again mid-run, it resumes with no second report.
    step = memory.started.includes(markOf(run))
      ? { ...step, memory: switchOn(step.memory, run, now) }
      : start(step, run, now);
  }
  return step;
}

/** Takes back what a fast clock started ahead of `now`, so that it runs at its true time. */
export function undoEarlyStarts(memory: Memory, now: Instant): Memory {
  return {
    ...memory,
    started: memory.started.filter((mark) => startOfMark(mark) <= now),
    rings: memory.rings.filter(({ at }) => at <= now),
    timers: memory.timers.filter(({ at }) => startOf('heater', at) <= now),
  };
}

/** The next start after `now`, or a day ahead when there is none by then. */
export function nextStart({ plan }: Memory, now: Instant): Instant {
  const starts = startingWithin(plan, now + 1, now + DAY_MS).map(({ startsAt }) => startsAt);
  return Math.min(now + DAY_MS, ...starts);
}
