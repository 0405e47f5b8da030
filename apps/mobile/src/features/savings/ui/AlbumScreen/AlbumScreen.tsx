import { currentSkyMonth, milestonesReached, skyOf, type MonthTotal } from '@smart-mattress/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { useRefreshAll } from '@/hooks/useRefreshAll';
import { EmptyState } from '@/ui/EmptyState';
import { ListPage } from '@/ui/ListPage';

import { useSavings } from '../../lib/useSavings';
import { useSavingsClock } from '../../lib/useSavingsClock';
import { SavingsPlaceholder } from '../SavingsPlaceholder';
import { AlbumMonth } from './-Month';

const keyOf = ({ month }: MonthTotal): string => month;

/** The skies of past months, newest first. It opens at the link's `month`. */
export function AlbumScreen(): ReactElement {
  const { t } = useTranslation();
  const linked = useLocalSearchParams<{ month?: string }>().month;
  const savings = useSavings();
  const { today, lastNight } = useSavingsClock();
  const refreshAll = useRefreshAll();
  if (!savings) return <SavingsPlaceholder />;

  const { tally, wishes } = savings;
  const currentMonth = currentSkyMonth(tally, lastNight);
  const months = tally.months.filter(({ month }) => month < currentMonth);
  const milestones = milestonesReached(tally);
  const linkedIndex = months.findIndex(({ month }) => month === linked);
  return (
    <ListPage
      key={linked}
      testID="album"
      data={months}
      keyExtractor={keyOf}
      initialScrollIndex={linkedIndex > 0 ? linkedIndex : undefined}
      renderItem={({ item }) => (
        <AlbumMonth
          sky={skyOf(item.month, tally, wishes)}
          milestones={milestones.filter(({ nightOf }) => nightOf.startsWith(item.month))}
          today={today}
        />
      )}
      ListEmptyComponent={<EmptyState icon="star" title={t('savings.album.empty')} />}
      onRefresh={refreshAll}
    />
  );
}
