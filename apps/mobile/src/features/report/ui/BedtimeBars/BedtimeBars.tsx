import { isBeforeFreeDay, STEADY_RISING_MIN, toTimeOfDay } from '@smart-mattress/domain';
import type { LocalDate, PeriodSummary } from '@smart-mattress/domain';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { useFormat, useTranslation } from '@/copy';
import type { RatedNight } from '@/storage/nightReader';
import { CORNER, usePalette } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';

import { gridLevels } from '../../lib/gridLevels';
import { bedMinutesOf } from '../../lib/nightClock';
import { barPath } from '../../lib/svgPaths';
import { Legend } from '../Legend';
import { TrendChart } from '../TrendChart';

const STEPS_MIN = [60, 120, 180, 240, 360, 720];
/** A smaller move of the middle of sleep is told as none. */
const NOTABLE_SHIFT_MIN = 15;

interface IBedtimeBarsProps {
  slots: readonly RatedNight[];
  summary: PeriodSummary;
  onOpen: (date: LocalDate) => void;
}

/** When the sleeper slept, how far that moves on free days, and how steadily they rose. */
export function BedtimeBars({ slots, summary, onOpen }: IBedtimeBarsProps): ReactElement | null {
  const palette = usePalette();
  const format = useFormat();
  const { t } = useTranslation();
  const { averages, freeDayShiftMin: shift, risings } = summary;
  if (risings.all === 0) return null;

  const sleeps = slots.flatMap((night, slot) =>
    night.sleeps.map((sleep) => ({ slot, isFree: isBeforeFreeDay(night), ...bedMinutesOf(sleep) })),
  );
  const earliest = Math.min(...sleeps.map(({ bed }) => bed));
  const levels = gridLevels(earliest, Math.max(...sleeps.map(({ rise }) => rise)), STEPS_MIN);

  function describeShift(minutes: number): string {
    if (Math.abs(minutes) < NOTABLE_SHIFT_MIN) return t('report.trend.hours.same');
    const duration = format.duration(Math.abs(minutes));
    return t(`report.trend.hours.${minutes > 0 ? 'later' : 'earlier'}`, { duration });
  }

  function describeRising(): string {
    // A time that most days missed is not a usual one.
    if (averages.risingTime === null || risings.steady < risings.all / 2)
      return t('report.trend.hours.risingVaries');
    return t('report.trend.hours.rising', {
      time: toTimeOfDay(averages.risingTime),
      margin: format.duration(STEADY_RISING_MIN),
      ...risings,
    });
  }

  const sentences = [
    shift !== null && describeShift(shift),
    averages.bedtime === null
      ? t('report.trend.hours.bedtimeVaries')
      : t('report.trend.hours.bedtime', { time: toTimeOfDay(averages.bedtime) }),
    risings.all > 1 && describeRising(),
  ].filter(Boolean);

  return (
    <Card>
      <AppText>{sentences[0]}</AppText>
      <TrendChart
        summary={t('report.trend.hours.summary')}
        slots={slots}
        levels={levels.map((value) => ({ value, label: toTimeOfDay(value) }))}
        onOpen={onOpen}
      >
        {({ yOf, barOf }) =>
          [false, true].map((isFree) => (
            <Path
              key={String(isFree)}
              fill={isFree ? palette.awake : palette.deepSleep}
              d={sleeps
                .filter((sleep) => sleep.isFree === isFree)
                .map(({ slot, bed, rise }) =>
                  barPath(barOf(slot), yOf(bed), Math.max(2, yOf(rise) - yOf(bed)), CORNER.mark),
                )
                .join('')}
            />
          ))
        }
      </TrendChart>
      <Legend
        keys={[
          { shape: 'bar', colour: 'deepSleep', label: t('report.trend.hours.workDays') },
          { shape: 'bar', colour: 'awake', label: t('report.trend.hours.freeDays') },
        ]}
      />
      {sentences.length > 1 && <AppText variant="note">{sentences.slice(1).join('\n')}</AppText>}
    </Card>
  );
}
