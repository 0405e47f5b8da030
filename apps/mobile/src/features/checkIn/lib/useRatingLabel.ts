import { RATINGS } from '@smart-mattress/domain';

import { useTranslation } from '@/copy';

/** 4 · Rested */
export function useRatingLabel(): (rating: number) => string {
  const { t } = useTranslation();
  return (rating) =>
    t('checkIn.option', { rating, feeling: t(`checkIn.ratings.${RATINGS[rating - 1]!}`) });
}
