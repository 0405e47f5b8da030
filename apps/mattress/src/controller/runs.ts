import { hash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { MAX_EVENTS_PER_SYNC, type ScheduleEvent } from '@smart-mattress/contract';
import { isDoneEarly, MINUTE_MS, toIso } from '@smart-mattress/domain';
import type { Instant, Occurrence, RunCause, RunEnding } from '@smart-mattress/domain';

import type { Memory, Run } from './memory';

/** A start within this time of being due needs no explaining. */
export const ON_TIME_MS = MINUTE_MS;
/** Ten days of a full plan. By count, since a clock that jumps must not be able to erase them. */
const KEPT_PAST_RUNS = 100;

/** With the type, since a heater timer that has warmed and is then made an alarm has yet to ring. */
type RunIdentity = Pick<Run, 'type' | 'scheduleId' | 'at'>;

export function isSameRun(a: RunIdentity, b: RunIdentity): boolean {
  return a.at === b.at && a.type === b.type && a.scheduleId === b.scheduleId;
}

export function listRuns({ pastRuns, alarms, timers }: Memory): Run[] {
  return [...pastRuns, ...alarms, ...timers];
}

/** A warm-up that was cancelled resumes if it is switched on again, so it does not count. */
function hasDoneItsJob({ cause, ending }: Run): boolean {
  return cause === 'stirring' || (ending !== null && ending !== 'cancelled');
}

/** Whether the occurrence has started or was missed. */
export function isHandled(memory: Memory, occurrence: Occurrence): boolean {
  return listRuns(memory).some(
    (run) => isSameRun(run, occurrence) || (hasDoneItsJob(run) && isDoneEarly(occurrence, run)),
  );
}

export function createRun(
  { plan }: Pick<Memory, 'plan'>,
  { type, scheduleId, at, level, label }: RunIdentity & Pick<Run, 'level' | 'label'>,
  kind: Run['kind'],
  cause: RunCause | null,
): Run {
  // The same occurrence gives the same id, so the server stores it once even after a reset.
  const name = `${plan?.linkId} ${type} ${scheduleId}@${at} ${kind}`;
  const eventId = hash('sha256', name).slice(0, 32);
  const progress = { startedAt: null, snoozes: 0, endedAt: null, ending: null, isReported: false };
  return { eventId, kind, type, scheduleId, label, at, level, cause, ...progress };
}

export function addPastRun(memory: Memory, run: Run): Memory {
  const firstKept = memory.pastRuns.length + 1 - KEPT_PAST_RUNS;
  const kept = memory.pastRuns.filter(({ isReported }, index) => !isReported || index >= firstKept);
  return { ...memory, pastRuns: [...kept, run] };
}

export function withoutRun(memory: Memory, run: Run): Memory {
  const isOther = (other: Run): boolean => !isSameRun(other, run);
  return {
    ...memory,
    alarms: memory.alarms.filter(isOther),
    timers: memory.timers.filter(isOther),
  };
}

/** Moves an alarm or a heater timer that is under way to the past runs. */
export function endRun(memory: Memory, run: Run, ending: RunEnding, endedAt: Instant): Memory {
  return addPastRun(
    { ...withoutRun(memory, run), hasSlept: memory.hasSlept && run.type !== 'alarm' },
    { ...run, ending, endedAt, isReported: false },
  );
}

function toEvent(run: Run): ScheduleEvent {
  const { eventId, scheduleId, kind, type, at, label, startedAt, endedAt, ending, snoozes } = run;
  return {
    id: eventId,
    scheduleId,
    kind,
    at: toIso(at),
    type,
    label,
    startedAt: startedAt === null ? null : toIso(startedAt),
    cause: run.cause,
    snoozes,
    endedAt: endedAt === null ? null : toIso(endedAt),
    ending,
  };
}

export function listUnreportedEvents(memory: Memory): ScheduleEvent[] {
  return listRuns(memory)
    .filter(({ isReported }) => !isReported)
    .slice(0, MAX_EVENTS_PER_SYNC)
    .map(toEvent);
}

/** A run that has changed since its event was sent stays unreported. */
export function confirmEvents(memory: Memory, events: readonly ScheduleEvent[]): Memory {
  if (events.length === 0) return memory;
  const sent = new Map(events.map((event) => [event.id, event]));
  const confirm = <R extends Run>(run: R): R =>
    sent.has(run.eventId) && isDeepStrictEqual(sent.get(run.eventId), toEvent(run))
      ? { ...run, isReported: true }
      : run;
  return {
    ...memory,
    alarms: memory.alarms.map(confirm),
    timers: memory.timers.map(confirm),
    pastRuns: memory.pastRuns.map(confirm),
  };
}
