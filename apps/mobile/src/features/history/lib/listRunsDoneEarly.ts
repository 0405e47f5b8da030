import type { Device, HistoryRun } from '@smart-mattress/contract';
import type { RunDoneEarly } from '@smart-mattress/domain';

/** Alarms that rang before their set time, and warm-ups that were ended before theirs. */
export function listRunsDoneEarly(
  history: readonly HistoryRun[],
  alarm: Device['alarm'],
): RunDoneEarly[] {
  // A warm-up that was cancelled resumes if it is switched on again.
  const ended = history.filter(
    ({ endedAt, outcome }) => endedAt !== null && outcome !== 'cancelled',
  );
  const underWay = alarm ? [{ ...alarm, type: 'alarm' as const, startedAt: null }] : [];
  const rungEarly = [...history, ...underWay].filter(({ cause }) => cause === 'stirring');
  return [...ended, ...rungEarly].map(({ scheduleId, type, at, startedAt }) => ({
    scheduleId,
    type,
    at: Date.parse(at),
    startedAt: startedAt === null ? null : Date.parse(startedAt),
  }));
}
