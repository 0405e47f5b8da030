import { toTimeOfDay, type LocalDate } from '@smart-mattress/domain';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { useTranslation } from '@/copy';
import { CORNER, usePalette } from '@/theme';

import { gridLevels } from '../../lib/gridLevels';
import { bedMinutesOf } from '../../lib/nightClock';
import { barPath } from '../../lib/svgPaths';
import type { Slot } from '../../lib/slotsOf';
import { TrendChart } from '../TrendChart';

const STEPS_MIN = [60, 120, 180, 240, 360, 720];
const WIDEST_BAR = 16;

interface IBedtimeBarsProps {
  /** At least one has a score. */
  slots: readonly Slot[];
  onOpen: (date: LocalDate) => void;
}

export function BedtimeBars({ slots, onOpen }: IBedtimeBarsProps): ReactElement {
  const palette = usePalette();
  const { t } = useTranslation();
  const nights = slots.flatMap(({ session }, slot) =>
    session && session.score !== null ? { slot, ...bedMinutesOf(session) } : [],
  );
  const beds = nights.map(({ bed }) => bed);
  const rises = nights.map(({ rise }) => rise);
  const meanTime = (minutes: number[]): string =>
    toTimeOfDay(Math.round(minutes.reduce((sum, one) => sum + one) / minutes.length));
  const levels = gridLevels(Math.min(...beds), Math.max(...rises), STEPS_MIN);

  return (
    <TrendChart
      takeaway={t('report.trend.bedtimes', { from: meanTime(beds), to: meanTime(rises) })}
      summary={t('report.trend.bedSummary', {
        early: toTimeOfDay(Math.min(...beds)),
        late: toTimeOfDay(Math.max(...beds)),
      })}
      slots={slots}
      levels={levels.map((value) => ({ value, label: toTimeOfDay(value) }))}
      onOpen={onOpen}
    >
      {({ xOf, yOf, slotWidth }) => {
        const width = Math.min(WIDEST_BAR, slotWidth * 0.7);
        const bars = nights.map(({ slot, bed, rise }) =>
          barPath(
            { x: xOf(slot) - width / 2, width },
            yOf(bed),
            Math.max(2, yOf(rise) - yOf(bed)),
            CORNER.mark,
          ),
        );
        return <Path d={bars.join('')} fill={palette.lightSleep} />;
      }}
    </TrendChart>
  );
}
