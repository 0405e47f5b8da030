import { useFormat, useTranslation } from '@/copy';

/** Gives "1,200 points". */
export function usePointsText(): (points: number) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return (count) => t('savings.points', { count, points: format.number(count) });
}
