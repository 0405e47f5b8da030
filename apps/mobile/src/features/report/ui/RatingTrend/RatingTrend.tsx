import { DAYS_PER_WEEK, RATINGS, type LocalDate } from '@smart-mattress/domain';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { useFormat, useTranslation } from '@/copy';
import type { RatedNight } from '@/storage/nightReader';
import { usePalette } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';

import { circlePath } from '../../lib/svgPaths';
import { TrendChart } from '../TrendChart';

const LEVELS = [5, 3, 1].map((value) => ({ value, label: String(value) }));
const PLOT_HEIGHT = 56;

interface IRatingTrendProps {
  slots: readonly RatedNight[];
  onOpen: (date: LocalDate) => void;
}

/** How the sleeper felt after each night. It is left out while no morning is rated. */
export function RatingTrend({ slots, onOpen }: IRatingTrendProps): ReactElement | null {
  const palette = usePalette();
  const format = useFormat();
  const { t } = useTranslation();
  const ratings = slots.flatMap(({ rating }) => rating ?? []);
  if (ratings.length === 0) return null;
  const mean = ratings.reduce((sum, rating) => sum + rating) / ratings.length;
  const radius = slots.length === DAYS_PER_WEEK ? 5.5 : 3;
  return (
    <Card>
      <AppText>
        {t('report.trend.ratings', { mean: format.number(mean, 1), most: RATINGS.length })}
      </AppText>
      <TrendChart
        summary={t('report.trend.ratingSummary', {
          low: Math.min(...ratings),
          high: Math.max(...ratings),
        })}
        slots={slots}
        levels={LEVELS}
        plotHeight={PLOT_HEIGHT}
        onOpen={onOpen}
      >
        {({ xOf, yOf }) => (
          <Path
            fill={palette.accent}
            d={slots
              .map(({ rating }, slot) => (rating ? circlePath(xOf(slot), yOf(rating), radius) : ''))
              .join('')}
          />
        )}
      </TrendChart>
    </Card>
  );
}
