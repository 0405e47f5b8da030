import { currentSkyMonth } from '@smart-mattress/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat, useTranslation } from '@/copy';
import { Deferred } from '@/ui/Deferred';
import { SectionHeader } from '@/ui/SectionHeader';

import type { SavingsNews } from '../../lib/savingsNews';
import type { Savings } from '../../lib/useSavings';
import { useSavingsClock } from '../../lib/useSavingsClock';
import { AlbumPreview } from '../AlbumPreview';
import { BalanceSummary } from '../BalanceSummary';
import { CurrentSky } from '../CurrentSky';
import { EarningRule } from '../EarningRule';
import { RecordsLink } from '../RecordsLink';
import { StampCard } from '../StampCard';
import { WishCard } from '../WishCard';
import { styles } from './SavingsOverview.styles';

interface ISavingsOverviewProps {
  savings: Savings;
  news: SavingsNews;
}

/** All that stands above the history. */
export function SavingsOverview({ savings, news }: ISavingsOverviewProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { today, lastNight, heardUpTo, refreshedAt } = useSavingsClock();
  const { tally, wishes, recent } = savings;
  const month = currentSkyMonth(tally, lastNight);
  const refreshed =
    refreshedAt &&
    t('savings.refreshed', {
      day: format.relativeDay(refreshedAt.date, today),
      time: refreshedAt.time,
    });

  return (
    <View style={styles.column}>
      <View>
        <BalanceSummary
          balance={tally.balance}
          hasEntries={tally.entries.length > 0}
          provisional={tally.provisional}
          lastNight={recent.find(({ nightOf }) => nightOf === lastNight)}
          newPoints={news.points}
        />
        <EarningRule example={tally.settled[0]} recent={recent} />
        <CurrentSky
          month={month}
          tally={tally}
          wishes={wishes}
          today={today}
          newNights={news.nights}
        />
      </View>
      <WishCard tally={tally} wishes={wishes} celebrated={news.reachedWish} />
      {recent.length > 0 && <StampCard recent={recent} lastNight={lastNight} />}
      <Deferred>
        <RecordsLink tally={tally} heardUpTo={heardUpTo} />
        <AlbumPreview tally={tally} currentMonth={month} />
        {tally.entries.length > 0 && (
          <SectionHeader title={t('savings.history.title')} note={refreshed ?? undefined} />
        )}
      </Deferred>
    </View>
  );
}
