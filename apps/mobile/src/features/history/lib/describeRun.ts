import type { HistoryRun } from '@smart-mattress/contract';

import type { useTranslation } from '@/copy';

type Translate = ReturnType<typeof useTranslation>['t'];
type TimeOf = (instant: string) => string;

function describeAlarmStart(
  { startedAt, cause, snoozes }: HistoryRun,
  t: Translate,
  timeOf: TimeOf,
): string[] {
  if (startedAt === null) return [t('history.rang.untimed')];
  const rang = t(`history.rang.${cause ?? 'onTime'}`, { time: timeOf(startedAt) });
  return snoozes > 0 ? [rang, t('history.snoozed', { count: snoozes })] : [rang];
}

function describeHeatStart(run: HistoryRun, t: Translate, timeOf: TimeOf): string[] {
  const { startedAt, endedAt, cause, outcome } = run;
  const tense = outcome === 'underWay' ? 'warming' : 'began';
  if (startedAt === null) return [t(`history.${tense}.untimed`)];
  const from = timeOf(startedAt);
  const warmed =
    endedAt === null
      ? t(`history.${tense}.timed`, { from })
      : t('history.warmed', { from, to: timeOf(endedAt) });
  return cause === null || cause === 'stirring'
    ? [warmed]
    : [warmed, t(`history.lateHeat.${cause}`)];
}

/** What became of a run, in a sentence or three. */
export function describeRun(run: HistoryRun, t: Translate, timeOf: TimeOf): string {
  const { type, outcome, endedAt, at } = run;
  const start = (type === 'alarm' ? describeAlarmStart : describeHeatStart)(run, t, timeOf);
  const join = (...sentences: string[]): string => sentences.join(t('common.sentenceGap'));
  switch (outcome) {
    case 'unreported':
      return t('history.unreported');
    case 'noPower':
    case 'clockJump':
    case 'notReceived':
    case 'refused':
      return t(`history.didNotRun.${type}`, { reason: t(`history.reasons.${outcome}`) });
    case 'underWay':
      return type === 'alarm' ? join(...start, t('history.stillGoing')) : join(...start);
    case 'started':
      return run.startedAt === null ? join(...start) : join(...start, t('history.endUnknown'));
    case 'finished':
      return join(...start);
    case 'stopped':
      return join(...start, t(`history.stopped.${type}`, { time: timeOf(endedAt ?? at) }));
    default:
      return join(...start, t(`history.endings.${outcome}`, { time: timeOf(endedAt ?? at) }));
  }
}
