import type { Device, HistoryRun } from '@smart-mattress/contract';
import type { SchedulePlan } from '@smart-mattress/domain';

/** Alarms that rang before their set time, and warm-ups that were ended before theirs. */
export function listRunsDoneEarly(
  history: readonly HistoryRun[],
  alarm: Device['alarm'],
): SchedulePlan['doneEarly'] {
  // A warm-up that was cancelled resumes if it is switched on again.
  const ended = history.filter(
    ({ endedAt, outcome }) => endedAt !== null && outcome !== 'cancelled',
  );
  const rungEarly = [...history, ...(alarm ? [alarm] : [])].filter(
    ({ cause }) => cause === 'stirring',
  );
  return [...ended, ...rungEarly].map(({ scheduleId, at }) => ({ scheduleId, at: Date.parse(at) }));
}
