import { findCurrentWish, forecastWish, type FilledWish, type Tally } from '@smart-mattress/domain';
import { useState, type ReactElement } from 'react';

import { useFormat, useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';

import type { SavingsClock } from '../../lib/useSavingsClock';
import { WishEditor } from '../WishEditor';
import { WishProgress } from '../WishProgress';
import { WishCelebration } from './-Celebration';

interface IWishCardProps {
  tally: Tally;
  clock: SavingsClock;
  wishes: readonly FilledWish[];
  /** Reached since the last visit. */
  celebrated: FilledWish | undefined;
}

/** The wish being saved for, or the way to make one. */
export function WishCard({ tally, clock, wishes, celebrated }: IWishCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { today, tonight } = clock;
  const [edited, setEdited] = useState<FilledWish | 'new' | null>(null);
  const wish = findCurrentWish(wishes);

  function describeWay(open: FilledWish): string {
    const forecast = forecastWish(open, tally, tonight);
    if (!forecast) return t('savings.wish.noForecast');
    const date = format.datesSeenFrom(forecast.date, forecast.date, today);
    return t('savings.wish.forecast', { count: forecast.nights, date });
  }

  return (
    <>
      {celebrated && <WishCelebration wish={celebrated} />}
      {wish && !wish.reachedOn ? (
        <Card
          testID="wish"
          accessibilityHint={t('savings.wish.change')}
          onPress={() => setEdited(wish)}
        >
          <WishProgress wish={wish} />
          <AppText variant="note" tone="soft">
            {describeWay(wish)}
          </AppText>
        </Card>
      ) : (
        <Card rows variant={celebrated ? 'plain' : 'wash'}>
          <ListRow
            icon="gift"
            title={t(wish ? 'savings.wish.makeNext' : 'savings.wish.make')}
            detail={t('savings.wish.invitation')}
            onPress={() => setEdited('new')}
          />
        </Card>
      )}
      {edited && (
        <WishEditor wish={edited} wishes={wishes} tally={tally} onClose={() => setEdited(null)} />
      )}
    </>
  );
}
