import type { ReactElement } from 'react';

import { useFormat, useTranslation } from '@/copy';
import { Awaiting } from '@/features/common/ui/Awaiting';
import { useLastNight } from '@/hooks/useLastNight';
import { useNightIndex } from '@/hooks/useNightIndex';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';

import { LastNightBlockCard } from './-Card';

/** Home's opening sentence and card. */
export function LastNightBlock(): ReactElement {
  const format = useFormat();
  const { t } = useTranslation();
  const index = useNightIndex();
  const lastNight = useLastNight();
  if (!lastNight) return <Awaiting query={index} title={t('report.unavailable')} height={216} />;

  const { date, latest } = lastNight;
  const shown = latest?.main;
  const session = latest?.nightOf === date ? shown : undefined;
  if (!shown) {
    return (
      <Card>
        <EmptyState icon="moon" title={t('report.empty')} />
      </Card>
    );
  }

  function headline(): string {
    if (!session) return t('report.noDataLastNight');
    if (session.asleepMin === 0) return t('report.noSleep');
    return t('report.slept', { duration: format.duration(session.asleepMin) });
  }

  const stages = index.data?.packed.find(({ id }) => id === shown.id)?.stages;
  return (
    <>
      <AppText variant="headline" heading={2}>
        {headline()}
      </AppText>
      <LastNightBlockCard session={shown} stages={stages} lastNight={date} />
    </>
  );
}
