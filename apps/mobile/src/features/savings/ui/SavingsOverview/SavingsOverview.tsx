import { currentSkyMonth } from '@smart-mattress/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat, useTranslation } from '@/copy';
import { Deferred } from '@/ui/Deferred';
import { SectionHeader } from '@/ui/SectionHeader';

import type { SavingsNews } from '../../lib/savingsNews';
import type { Savings } from '../../lib/useSavings';
import type { SavingsClock } from '../../lib/useSavingsClock';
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
  clock: SavingsClock;
  news: SavingsNews;
}

/** All that stands above the history. */
export function SavingsOverview({ savings, clock, news }: ISavingsOverviewProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { today, lastNight, heardUpTo, refreshedAt } = clock;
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
      <WishCard tally={tally} clock={clock} wishes={wishes} celebrated={news.reachedWish} />
      <Deferred>
        {recent.length > 0 && <StampCard recent={recent} lastNight={lastNight} />}
        <RecordsLink tally={tally} heardUpTo={heardUpTo} />
        <AlbumPreview tally={tally} currentMonth={month} />
        {tally.entries.length > 0 && (
          <SectionHeader title={t('savings.history.title')} note={refreshed ?? undefined} />
        )}
      </Deferred>
    </View>
  );
}
