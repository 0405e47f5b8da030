import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { Notice } from '@/ui/Notice';

import type { Mismatch } from '../../lib/useMismatch';
import { useScheduleWords } from '../../lib/useScheduleWords';

interface IMismatchNoticeProps {
  mismatch: Mismatch;
  /** A sentence to end with. */
  caveat?: string;
}

/** Says what has not reached the mattress, and what it will do instead. */
export function MismatchNotice({ mismatch, caveat }: IMismatchNoticeProps): ReactElement {
  const { t } = useTranslation();
  const words = useScheduleWords();
  const { cause, missing, leftOver, nextHeldAlarm, oldZone, hasOldAway } = mismatch;
  const needsInstead =
    missing.some(({ type }) => type === 'alarm') &&
    !leftOver.some(({ type, at }) => type === 'alarm' && at === nextHeldAlarm?.at);
  const instead = nextHeldAlarm
    ? t('schedules.truth.nextHeld', { when: words.when(nextHeldAlarm.at) })
    : t('schedules.truth.noneHeld');
  const lines = [
    ...missing.map(({ type, startsAt }) =>
      t(`schedules.truth.missing.${type}`, { when: words.when(startsAt) }),
    ),
    needsInstead && instead,
    ...leftOver.map(({ type, startsAt }) =>
      t(`schedules.truth.leftOver.${type}`, { when: words.when(startsAt) }),
    ),
    oldZone !== null && t('schedules.truth.oldZone', { zone: oldZone }),
    hasOldAway && t('schedules.truth.oldAway'),
    caveat,
  ];
  return (
    <Notice
      tone="caution"
      title={t(`schedules.truth.${cause}`)}
      message={lines.filter(Boolean).join(t('common.sentenceGap'))}
    />
  );
}
