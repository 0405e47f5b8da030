import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat, useTranslation } from '@/copy';
import { Awaiting } from '@/features/common/ui/Awaiting';
import { useNightIndex } from '@/hooks/useNights';
import { useRefreshAll } from '@/hooks/useRefreshAll';
import { AppText } from '@/ui/AppText';
import { EmptyState } from '@/ui/EmptyState';
import { SectionHeader } from '@/ui/SectionHeader';

import { useSavingsClock } from '../../lib/useSavingsClock';
import { usePoints, useTally } from '../../lib/useSavingsQueries';
import { BalanceSummary } from '../BalanceSummary';
import { EarningRule } from '../EarningRule';
import { OpportunityList } from '../OpportunityList';
import { ProgressCard } from '../ProgressCard';
import { RecordTiles } from '../RecordTiles';
import { styles } from './SavingsOverview.styles';

interface ISavingsOverviewProps {
  newPoints: number;
  hasHistory: boolean;
}

/** All that stands above the history. */
export function SavingsOverview({ newPoints, hasHistory }: ISavingsOverviewProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();

  const refreshAll = useRefreshAll();
  const clock = useSavingsClock();
  const tally = useTally();
  const points = usePoints().data;
  const { error, isFetching } = useNightIndex();

  const balance = tally?.balance ?? points?.balance;
  const recent = tally?.recent ?? points?.entries ?? [];
  const isBehind = (isFetching || error !== null) && points && points.balance !== balance;
  const refreshed = clock.refreshedAt && {
    day: format.relativeDay(clock.refreshedAt.date, clock.today),
    time: clock.refreshedAt.time,
  };

  return (
    <View style={styles.column}>
      {balance === 0 && (
        <EmptyState
          icon="trending-up"
          title={t('savings.empty')}
          message={t('savings.emptyHelp')}
        />
      )}
      {balance ? <BalanceSummary balance={balance} recent={recent} newPoints={newPoints} /> : null}
      {!tally && (error || balance !== 0) && (
        <Awaiting query={{ error, refetch: refreshAll }} height={280} />
      )}
      {refreshed && (
        <AppText variant="note" tone="soft" centered={balance === 0}>
          {t(isBehind ? 'savings.refreshedBehind' : 'savings.refreshed', refreshed)}
        </AppText>
      )}
      {tally && tally.balance > 0 && (
        <>
          <ProgressCard tally={tally} clock={clock} />
          <RecordTiles tally={tally} clock={clock} />
        </>
      )}
      <EarningRule recent={recent} lastNight={clock.lastNight} />
      {tally && <OpportunityList recent={tally.recent} />}
      {hasHistory && <SectionHeader title={t('savings.history.title')} />}
    </View>
  );
}
