import { findOpportunities, RECENT_NIGHTS, type ScoredNight } from '@smart-mattress/domain';
import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { SectionHeader } from '@/ui/SectionHeader';

interface IOpportunityListProps {
  /** Newest first. */
  recent: readonly ScoredNight[];
}

export function OpportunityList({ recent }: IOpportunityListProps): ReactElement | null {
  const { t } = useTranslation();
  const opportunities = findOpportunities(recent);
  if (opportunities.length === 0) return null;
  return (
    <Card>
      <SectionHeader inCard title={t('savings.more.title')} />
      {opportunities.map(({ change, minutes, points }, rank) => (
        <AppText key={change} variant={rank === 0 ? 'sentenceStrong' : 'sentence'}>
          {t('savings.more.gain', {
            change: t(`savings.more.${change}`, { minutes }),
            count: points,
          })}
        </AppText>
      ))}
      <AppText variant="note" tone="soft">
        {t('savings.more.basis', { count: Math.min(recent.length, RECENT_NIGHTS) })}
      </AppText>
    </Card>
  );
}
