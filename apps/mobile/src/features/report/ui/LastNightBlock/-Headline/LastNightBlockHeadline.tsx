import { isByDay, morningAfter, type LocalDate, type Night } from '@smart-mattress/domain';
import type { ReactElement } from 'react';

import { useFormat, useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';

import { useEmptyNightReason } from '../../../lib/useEmptyNightReason';

interface ILastNightBlockHeadlineProps {
  /** The date that "last night" means now. */
  date: LocalDate;
  latest: Night | null;
  recent: readonly Night[];
}

export function LastNightBlockHeadline({
  date,
  latest,
  recent,
}: ILastNightBlockHeadlineProps): ReactElement {
  const format = useFormat();
  const { t } = useTranslation();
  const reason = useEmptyNightReason(date);
  const night = recent.find(({ nightOf }) => nightOf === date);
  const isEmpty = !night?.sessions.length;

  function headline(): string {
    const duration = format.duration(latest?.asleepMin ?? 0);
    if (latest?.nightOf === date) {
      return latest.asleepMin > 0 ? t('report.slept', { duration }) : t('report.noSleep');
    }
    if (night?.napMin && reason !== 'away')
      return t('report.napped', { duration: format.duration(night.napMin) });
    // Someone who slept by day yesterday has missed nothing by being up this morning.
    const sleptYesterday =
      latest?.main && isByDay(latest.main) && morningAfter(latest.nightOf) === date;
    if (sleptYesterday && reason === 'notYet') return t('report.sleptYesterday', { duration });
    return t(isEmpty ? 'report.noDataLastNight' : 'report.noSleepLastNight');
  }

  return (
    <>
      <AppText variant="headline" heading={2}>
        {headline()}
      </AppText>
      {isEmpty && (reason === 'offline' || reason === 'away') && (
        <AppText tone="soft">{t(`report.noDataReasons.${reason}`)}</AppText>
      )}
    </>
  );
}
