import type { Tally } from '@smart-mattress/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat, useTranslation } from '@/copy';
import { Awaiting } from '@/features/common/ui/Awaiting';
import { useNightIndex } from '@/hooks/useNightIndex';
import { AppText } from '@/ui/AppText';
import { EmptyState } from '@/ui/EmptyState';
import { SectionHeader } from '@/ui/SectionHeader';

import { useSavingsClock } from '../../lib/useSavingsClock';
import { BalanceSummary } from '../BalanceSummary';
import { EarningRule } from '../EarningRule';
import { OpportunityList } from '../OpportunityList';
import { ProgressCard } from '../ProgressCard';
import { RecordTiles } from '../RecordTiles';
import { styles } from './SavingsOverview.styles';

interface ISavingsOverviewProps {
  /** Undefined while the nights are being read. */
  tally: Tally | undefined;
  newPoints: number;
}

/** All that stands above the history. */
export function SavingsOverview({ tally, newPoints }: ISavingsOverviewProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const clock = useSavingsClock();
  const index = useNightIndex();
  const balance = tally?.balance;
  const entries = tally?.entries ?? [];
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
      {balance ? <BalanceSummary balance={balance} recent={entries} newPoints={newPoints} /> : null}
      {!tally && <Awaiting query={index} height={280} />}
      {refreshed && (
        <AppText variant="note" tone="soft" centered={balance === 0}>
          {t('savings.refreshed', refreshed)}
        </AppText>
      )}
      {tally && tally.balance > 0 && (
        <>
          <ProgressCard tally={tally} clock={clock} />
          <RecordTiles tally={tally} clock={clock} />
        </>
      )}
      <EarningRule recent={entries} lastNight={clock.lastNight} />
      {tally && <OpportunityList recent={entries} />}
      {entries.length > 0 && <SectionHeader title={t('savings.history.title')} />}
    </View>
  );
}
