import type { ReactElement, ReactNode } from 'react';

import { useFormat, useTranslation } from '@/copy';
import { Awaiting } from '@/features/common/ui/Awaiting';
import { useLastNight } from '@/hooks/useLastNight';
import { useNightIndex } from '@/hooks/useNightIndex';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';

import { OwnerQuestion } from '../OwnerQuestion';
import { LastNightBlockCard } from './-Card';
import { LastNightBlockMissing } from './-Missing';
import { LastNightBlockNaps } from './-Naps';

interface ILastNightBlockProps {
  /** For when Home is about something else: no headline, no graph and no shortcomings. */
  isBrief?: boolean;
  /** Goes at the foot of the brief card. */
  children?: ReactNode;
}

/** Home's sentence and card about the latest sleep. */
export function LastNightBlock({ isBrief = false, children }: ILastNightBlockProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const index = useNightIndex();
  const lastNight = useLastNight();
  if (!lastNight || !index.data) {
    return <Awaiting query={index} title={t('report.unavailable')} height={isBrief ? 80 : 216} />;
  }
  if (index.data.newestNight === null) {
    return (
      <Card>
        {isBrief ? (
          <AppText tone="soft">{t('report.empty')}</AppText>
        ) : (
          <EmptyState icon="moon" title={t('report.empty')} />
        )}
      </Card>
    );
  }

  const { date, latest, isUnconfirmed } = lastNight;
  if (latest && isUnconfirmed) {
    return <OwnerQuestion sessions={latest.sessions.filter(({ correction }) => !correction)} />;
  }
  const napsSince = index.data.recent.filter(
    ({ nightOf, naps }) => naps.length > 0 && nightOf >= date && nightOf !== latest?.nightOf,
  );
  const stages = index.data.packed.find(({ id }) => id === latest?.main?.id)?.stages;
  return (
    <>
      {!isBrief && latest?.nightOf === date && (
        <AppText variant="headline" heading={2}>
          {latest.asleepMin > 0
            ? t('report.slept', { duration: format.duration(latest.asleepMin) })
            : t('report.noSleep')}
        </AppText>
      )}
      {!isBrief && latest?.nightOf !== date && (
        <LastNightBlockMissing date={date} latest={latest} recent={index.data.recent} />
      )}
      {napsSince.map((night) => (
        <LastNightBlockNaps key={night.nightOf} night={night} />
      ))}
      {latest && (
        <LastNightBlockCard night={latest} stages={stages} lastNight={date} isBrief={isBrief}>
          {children}
        </LastNightBlockCard>
      )}
    </>
  );
}
