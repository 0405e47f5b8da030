import { MONTHS_PER_YEAR, shiftMonth, sumPoints, totalIn } from '@smart-mattress/domain';
import type { MonthTotal, SavingsMonth } from '@smart-mattress/domain';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { useFormat, useTranslation } from '@/copy';
import { usePalette } from '@/theme';
import { AppText } from '@/ui/AppText';

import { usePointsText } from '../../lib/usePointsText';
import { GraphFrame } from '../GraphFrame';

interface IYearSavingsProps {
  totals: readonly MonthTotal[];
  /** The first of the twelve months. */
  from: SavingsMonth;
}

const BAR_WIDTH = 12;
const MONTHS_PER_TICK = 2;

export function YearSavings({ totals, from }: IYearSavingsProps): ReactElement {
  const palette = usePalette();
  const { t } = useTranslation();
  const format = useFormat();
  const pointsText = usePointsText();
  const bars = Array.from({ length: MONTHS_PER_YEAR }, (_, index) => {
    const month = shiftMonth(from, index);
    const { points } = totalIn(month, totals);
    return { month, points, share: (index + 0.5) / MONTHS_PER_YEAR };
  });
  const best = bars.reduce((most, bar) => (bar.points >= most.points ? bar : most));
  const spoken = bars.map(({ month, points }) =>
    t('common.labelled', { label: format.month(month), value: pointsText(points) }),
  );

  return (
    <>
      <AppText variant="figure">{pointsText(sumPoints(bars))}</AppText>
      {best.points > 0 && (
        <AppText variant="note" tone="soft">
          {t('savings.year.best', {
            month: format.month(best.month),
            points: format.number(best.points),
          })}
        </AppText>
      )}
      <GraphFrame
        label={spoken.join('\n')}
        max={best.points}
        ticks={bars
          .filter((_, index) => (index + 1) % MONTHS_PER_TICK === 0)
          .map(({ month, share }) => ({ share, text: format.monthShort(month) }))}
      >
        {({ x, y }) => (
          <Path
            d={bars.map(({ share, points }) => `M${x(share)} ${y(0)}V${y(points)}`).join('')}
            stroke={palette.accent}
            strokeWidth={BAR_WIDTH}
          />
        )}
      </GraphFrame>
    </>
  );
}
