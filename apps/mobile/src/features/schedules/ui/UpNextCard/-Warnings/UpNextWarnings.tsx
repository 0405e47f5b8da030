import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { Notice } from '@/ui/Notice';

import type { ScheduleItem } from '../../../lib/outbox/scheduleItems';
import { openScheduleList } from '../../../lib/routes';
import type { Mismatch } from '../../../lib/useMismatch';
import { useScheduleWords } from '../../../lib/useScheduleWords';
import { MismatchNotice } from '../../MismatchNotice';

interface IUpNextWarningsProps {
  items: readonly ScheduleItem[];
  mismatch: Mismatch | null;
  /** The mattress holds an alarm but is offline, so it may have no power to ring. */
  isOfflineWithAlarm: boolean;
}

export function UpNextWarnings(props: IUpNextWarningsProps): ReactElement {
  const { items, mismatch, isOfflineWithAlarm } = props;
  const { t } = useTranslation();
  const words = useScheduleWords();
  const problems = items.flatMap((item) =>
    item.state === 'error' || item.state === 'refused'
      ? t(`schedules.truth.${item.state}`, {
          name: words.name(item),
          reason: item.saved?.syncError ?? '',
        })
      : [],
  );
  const needsPower = isOfflineWithAlarm ? t('schedules.truth.needsPower') : undefined;
  const saysOffline = mismatch?.cause === 'mattressOffline';
  return (
    <>
      {problems.length > 0 && (
        <Notice
          tone="problem"
          message={problems.join('\n')}
          action={{
            label: t('schedules.truth.review'),
            onPress: openScheduleList,
          }}
        />
      )}
      {mismatch && (
        <MismatchNotice mismatch={mismatch} caveat={saysOffline ? needsPower : undefined} />
      )}
      {needsPower && !saysOffline && (
        <Notice icon="power" title={t('schedules.truth.mattressOffline')} message={needsPower} />
      )}
    </>
  );
}
