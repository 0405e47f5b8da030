import { RATINGS } from '@smart-mattress/domain';
import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { useSaveEdit } from '@/hooks/useOutbox';
import { BottomSheet } from '@/ui/BottomSheet';
import { Button } from '@/ui/Button';
import { showToast } from '@/ui/Toast';

import { checkInEdits } from '../../lib/checkInEdits';
import { closeCheckIn } from '../../lib/openCheckIn';
import { useCheckInOffer } from '../../lib/useCheckInOffer';

const BEST_FIRST = [...RATINGS].reverse();

export function CheckInSheet(): ReactElement | null {
  const { t } = useTranslation();
  const { mutate } = useSaveEdit(checkInEdits);
  const date = useCheckInOffer();
  if (date === null) return null;

  const rate = (rating: number): void => {
    closeCheckIn();
    mutate({ date, rating }, { onError: () => showToast({ message: t('errors.notStored') }) });
  };

  return (
    <BottomSheet visible title={t('checkIn.title')} onClose={closeCheckIn}>
      {BEST_FIRST.map((rating) => (
        <Button
          key={rating}
          label={t('checkIn.option', { rating, feeling: t(`checkIn.ratings.${rating}`) })}
          variant="outline"
          onPress={() => rate(rating)}
        />
      ))}
      <Button label={t('checkIn.skip')} variant="quiet" onPress={closeCheckIn} />
    </BottomSheet>
  );
}
