import { startOf, type Occurrence } from '../schedule';
import type { Instant } from '../time';
import type { AskedRun } from './listAskedRuns';
import type { RunCause, RunEnding, RunOutcome } from './outcomes';

interface RunFacts extends Pick<Occurrence, 'scheduleId' | 'type' | 'label' | 'at'> {
  /** Null when it never began, or the firmware does not say. */
  startedAt: Instant | null;
  endedAt: Instant | null;
  cause: RunCause | null;
  snoozes: number;
}

/** What a controller last said of a run. */
export interface ReportedRun extends RunFacts {
  hasStarted: boolean;
  ending: RunEnding | null;
}

export interface HistoryLine extends RunFacts {
  outcome: RunOutcome;
  /** False for a run of an earlier setting that the mattress still held. */
  wasAsked: boolean;
}

/** What the mattress is known to be doing. Both are false while it is offline. */
export interface RunningNow {
  alarm: boolean;
  heater: boolean;
}

const NOT_STARTED = { startedAt: null, endedAt: null, cause: null, snoozes: 0 };

function timeKeyOf({ type, at }: Pick<RunFacts, 'type' | 'at'>): string {
  return type + at;
}

/** A run may be reported missed by a wrong clock and then ring. The ring is what counts. */
function keepOneReportEach(reported: readonly ReportedRun[]): ReportedRun[] {
  const reports = new Map<string, ReportedRun>();
  for (const run of reported) {
    const key = `${timeKeyOf(run)} ${run.scheduleId}`;
    if (!reports.get(key)?.hasStarted) reports.set(key, run);
  }
  const startedTimes = new Set(reported.filter((run) => run.hasStarted).map(timeKeyOf));
  return [...reports.values()].filter((run) => run.hasStarted || !startedTimes.has(timeKeyOf(run)));
}

/** One line for each run that was asked for or reported, and is due by `now`. Newest first. */
export function buildHistory(
  asked: readonly AskedRun[],
  reported: readonly ReportedRun[],
  running: RunningNow,
  now: Instant,
): HistoryLine[] {
  const askedByTime = new Map(asked.map((run) => [timeKeyOf(run), run]));
  const reports = keepOneReportEach(reported).filter((run) => run.hasStarted || run.at <= now);
  const latestAlarmAt = Math.max(...reports.map(({ type, at }) => (type === 'alarm' ? at : 0)));

  function outcomeOf({ type, at, hasStarted, startedAt, ending, cause }: ReportedRun): RunOutcome {
    if (!hasStarted) return cause === 'clock' ? 'clockJump' : 'noPower';
    if (ending) return ending;
    // Firmware that gives no start never gives an end, so only its latest alarm can be under way.
    const mayBeRunning = type === 'heater' ? now < at : startedAt !== null || at === latestAlarmAt;
    return running[type] && mayBeRunning ? 'underWay' : 'started';
  }

  const lines = reports.map((run): HistoryLine => {
    const { scheduleId, type, at, startedAt, endedAt, cause, snoozes } = run;
    const askedRun = askedByTime.get(timeKeyOf(run));
    const label = run.label ?? askedRun?.label ?? null;
    const facts = { scheduleId, type, label, at, startedAt, endedAt, cause, snoozes };
    return { ...facts, outcome: outcomeOf(run), wasAsked: askedRun !== undefined };
  });
  const reportedTimes = new Set(reports.map(timeKeyOf));
  for (const [key, { delivery, ...run }] of askedByTime) {
    if (reportedTimes.has(key) || startOf(run.type, run.at) > now) continue;
    lines.push({ ...run, ...NOT_STARTED, outcome: delivery, wasAsked: true });
  }
  return lines.sort((a, b) => b.at - a.at || a.type.localeCompare(b.type));
}
