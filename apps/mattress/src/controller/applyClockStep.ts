import {
  EPOCH_MS,
  LONGEST_WAKE_WINDOW_MS,
  MAX_LATE_MS,
  startOf,
  type Instant,
} from '@smart-mattress/domain';

import { DRIFT_MS, type ClockStep } from './Clock';
import type { Alarm, Memory, Period, Run, SensedRecording } from './memory';
import { ON_TIME_MS } from './runs';

/** An alarm that rang no earlier than the longest wake window allows has done its job. */
const MAX_EARLY_MS = LONGEST_WAKE_WINDOW_MS;

/** Forgets what a fast clock started far too early or called missed, so that it runs at its time. */
function undoRunsAhead(memory: Memory, now: Instant): Memory {
  const stands = ({ kind, type, at, startedAt }: Run): boolean =>
    kind === 'missed'
      ? now - startOf(type, at) > MAX_LATE_MS
      : Math.min(startedAt ?? at, startOf(type, at)) - now <= MAX_EARLY_MS;
  const undone = memory.pastRuns.filter((run) => !stands(run));
  return {
    ...memory,
    checkedUntil: Math.min(memory.checkedUntil, now, ...undone.map(({ at }) => at - 1)),
    alarms: memory.alarms.filter(stands),
    timers: memory.timers.filter(stands),
    pastRuns: memory.pastRuns.filter(stands),
  };
}

/** Moves the times in the memory along with the clock, which has just stepped to `now`. */
export function applyClockStep(before: Memory, step: ClockStep, now: Instant): Memory {
  const { byMs, wrongSince, isDoubtful } = step;
  if (byMs === 0) return before;
  const memory = byMs < 0 && !isDoubtful ? undoRunsAhead(before, now) : before;
  const shift = (instant: Instant): Instant => (instant >= wrongSince ? instant + byMs : instant);

  // Heat and motion follow every step back, so that no clock can make them last longer.
  function shiftPeriod<P extends Period>(period: P): P {
    const by = period.startedAt >= wrongSince ? byMs : Math.min(0, byMs);
    return { ...period, startedAt: period.startedAt + by, endsAt: period.endsAt + by };
  }

  function shiftRun<R extends Run>(run: R): R {
    if (run.startedAt === null) return run;
    const startedAt = shift(run.startedAt);
    const isLate = startedAt - startOf(run.type, run.at) > ON_TIME_MS;
    const cause = run.cause ?? (isLate && startedAt - run.startedAt > DRIFT_MS ? 'clock' : null);
    return { ...run, startedAt, endedAt: run.endedAt && shift(run.endedAt), cause };
  }

  function shiftAlarm(alarm: Alarm): Alarm {
    const shifted = { ...shiftRun(alarm), triesFrom: alarm.triesFrom + byMs };
    if (alarm.startedAt >= wrongSince) return shifted;
    // One from before the boot keeps its times, but must not seem to begin in the future.
    const isSnoozed = alarm.triesFrom > before.checkedUntil;
    return {
      ...alarm,
      startedAt: Math.min(alarm.startedAt, now),
      triesFrom: isSnoozed ? alarm.triesFrom : Math.min(shift(alarm.triesFrom), now),
    };
  }

  // A recording begins one epoch before its first reading.
  const shiftRecording = (recording: SensedRecording): SensedRecording => ({
    ...recording,
    inBedAt: shift(recording.inBedAt + EPOCH_MS) - EPOCH_MS,
  });

  const isJump = Math.abs(byMs) > DRIFT_MS;
  return {
    ...memory,
    alarms: memory.alarms.map(shiftAlarm),
    timers: memory.timers.map((timer) => ({
      ...shiftRun(timer),
      endsAt: Math.min(shiftPeriod(timer).endsAt, Math.max(timer.at, now)),
    })),
    pastRuns: memory.pastRuns.map((run) => (run.isReported ? run : shiftRun(run))),
    manualHeat: memory.manualHeat && shiftPeriod(memory.manualHeat),
    motion: memory.motion && shiftPeriod(memory.motion),
    strengthTrial: memory.strengthTrial && shiftPeriod(memory.strengthTrial),
    commands: memory.commands.map((entry) => (isJump ? { ...entry, runsAt: null } : entry)),
    sensor: { ...memory.sensor, readAt: shift(memory.sensor.readAt) },
    recording: memory.recording && shiftRecording(memory.recording),
    unstoredRecordings: memory.unstoredRecordings.map(shiftRecording),
  };
}
