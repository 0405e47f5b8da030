import { findOpportunities, type Night } from '@smart-mattress/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';
import { ListRow } from '@/ui/ListRow';
import { SectionHeader } from '@/ui/SectionHeader';

interface IOpportunityListProps {
  /** Newest first. */
  recent: readonly Night[];
}

export function OpportunityList({ recent }: IOpportunityListProps): ReactElement | null {
  const { t } = useTranslation();
  const opportunities = findOpportunities(recent);
  if (opportunities.length === 0) return null;
  return (
    <View>
      <SectionHeader title={t('savings.more.title')} />
      {opportunities.map(({ change, minutes, points }) => (
        <ListRow
          key={change}
          title={t(`savings.more.${change}`)}
          detail={t('savings.more.gain', {
            change: t(`savings.more.changes.${change}`, { minutes }),
            count: points,
          })}
        />
      ))}
      <AppText variant="note" tone="soft">
        {t('savings.more.basis')}
      </AppText>
    </View>
  );
}
