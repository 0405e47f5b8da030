import { isByDay, morningAfter, type LocalDate, type Night } from '@smart-mattress/domain';
import type { ReactElement } from 'react';

import { useFormat, useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';

import { useEmptyNightReason } from '../../../lib/useEmptyNightReason';

interface ILastNightBlockMissingProps {
  /** The date that "last night" means now. */
  date: LocalDate;
  /** An earlier night. */
  latest: Night | null;
  recent: readonly Night[];
}

/** Home's headline when the phone has no sleep for last night. */
export function LastNightBlockMissing({
  date,
  latest,
  recent,
}: ILastNightBlockMissingProps): ReactElement {
  const format = useFormat();
  const { t } = useTranslation();
  const reason = useEmptyNightReason(date);
  const night = recent.find(({ nightOf }) => nightOf === date);
  const isEmpty = !night?.sessions.length;

  function headline(): string {
    if (reason === 'checking' || reason === 'cannotCheck') return t(`report.missingLast.${reason}`);
    if (night?.napMin && reason !== 'away')
      return t('report.napped', { duration: format.duration(night.napMin) });
    // Someone who slept by day yesterday has missed nothing by being up this morning.
    const sleptYesterday =
      latest?.main && isByDay(latest.main) && morningAfter(latest.nightOf) === date;
    if (sleptYesterday && reason === 'notYet') {
      return t('report.sleptYesterday', { duration: format.duration(latest.asleepMin) });
    }
    return t(isEmpty ? 'report.missingLast.none' : 'report.noSleepLastNight');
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
