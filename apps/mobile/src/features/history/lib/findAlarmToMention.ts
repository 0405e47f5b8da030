import type { HistoryRun } from '@smart-mattress/contract';
import { DAY_MS, type Instant, type RunOutcome } from '@smart-mattress/domain';

const FAILURES: readonly RunOutcome[] = [
  'unanswered',
  'powerCut',
  'noPower',
  'clockJump',
  'notReceived',
  'refused',
];

/** Whether the run is known not to have done its job. */
export function hasFailed({ outcome }: HistoryRun): boolean {
  return FAILURES.includes(outcome);
}

/** The latest alarm of the past day that the sleeper wanted and that may not have woken them. */
export function findAlarmToMention(
  runs: readonly HistoryRun[],
  now: Instant,
): HistoryRun | undefined {
  return runs.find(
    (run) =>
      run.type === 'alarm' && run.wasAsked && hasFailed(run) && now - Date.parse(run.at) < DAY_MS,
  );
}
