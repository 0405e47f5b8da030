import type { FilledWish, LocalDate, Tally } from '@smart-mattress/domain';
import { useState, type ReactElement } from 'react';

import { useFormat, useTranslation } from '@/copy';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { SectionHeader } from '@/ui/SectionHeader';

import { usePointsText } from '../../lib/usePointsText';
import { WishEditor } from '../WishEditor';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 20;

interface IWishListProps {
  /** Oldest first. */
  wishes: readonly FilledWish[];
  tally: Tally;
  today: LocalDate;
}

export function WishList({ wishes, tally, today }: IWishListProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const pointsText = usePointsText();
  const [edited, setEdited] = useState<FilledWish | null>(null);
  const [shown, setShown] = useState(FIRST_SHOWN);

  function describe({ points, saved, reachedOn }: FilledWish): string {
    if (!reachedOn) {
      return t('savings.month.ofGoal', {
        points: format.number(saved),
        goal: format.number(points),
      });
    }
    const date = format.datesSeenFrom(reachedOn, reachedOn, today);
    return t('savings.wish.reachedOn', { points: pointsText(points), date });
  }

  return (
    <>
      {wishes.length > 0 && (
        <>
          <SectionHeader title={t('savings.wish.all')} />
          <Card rows>
            {wishes
              .slice(-shown)
              .reverse()
              .map((wish) => (
                <ListRow
                  key={wish.id}
                  icon={wish.reachedOn ? 'check-circle' : 'gift'}
                  title={wish.name}
                  detail={describe(wish)}
                  onPress={() => setEdited(wish)}
                />
              ))}
            {wishes.length > shown && (
              <Button
                label={t('history.more')}
                variant="quiet"
                onPress={() => setShown(shown + MORE_SHOWN)}
              />
            )}
          </Card>
        </>
      )}
      {edited && (
        <WishEditor wish={edited} wishes={wishes} tally={tally} onClose={() => setEdited(null)} />
      )}
    </>
  );
}
