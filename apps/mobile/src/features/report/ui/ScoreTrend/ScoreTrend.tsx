import { DAYS_PER_WEEK, isFullNight, nightBandOf } from '@smart-mattress/domain';
import type { Band, LocalDate, Night, NightAverages, PeriodSummary } from '@smart-mattress/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Path } from 'react-native-svg';

import { useTranslation } from '@/copy';
import { BandLabel } from '@/features/common/ui/BandLabel';
import { BAND_TONES, usePalette } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';

import { gridLevels } from '../../lib/gridLevels';
import type { PeriodKind } from '../../lib/periods';
import { circlePath, linePath } from '../../lib/svgPaths';
import { Legend } from '../Legend';
import { TrendChart } from '../TrendChart';
import { styles } from './ScoreTrend.styles';

/** The axis reaches at least this low, so that a point or two is not drawn as a cliff. */
const MAX_AXIS_START = 60;
const BANDS = Object.keys(BAND_TONES) as Band[];

interface IScoreTrendProps {
  kind: PeriodKind;
  slots: readonly Night[];
  summary: PeriodSummary;
  /** Of the period before, when that has a full night. */
  before: NightAverages | null;
  onOpen: (date: LocalDate) => void;
}

export function ScoreTrend({
  kind,
  slots,
  summary,
  before,
  onOpen,
}: IScoreTrendProps): ReactElement {
  const palette = usePalette();
  const { t } = useTranslation();
  const scores = slots.map((night) => (isFullNight(night) ? night.main.score : null));
  const bands = slots.map(nightBandOf);
  const shownBands = BANDS.filter((band) => bands.includes(band));
  const scored = scores.filter((score) => score !== null);
  const [low, high] = [Math.min(...scored), Math.max(...scored)];
  const levels = gridLevels(Math.min(low, MAX_AXIS_START), 100, [10, 20]).reverse();
  const average = Math.round(summary.averages.score);
  const isWeek = slots.length === DAYS_PER_WEEK;
  const captions = scores.map((score, slot) =>
    score === null ? '' : `${score}${slots[slot]!.isCorrected ? '*' : ''}`,
  );

  function compareWith(earlier: number): string {
    const change = average - Math.round(earlier);
    const parts = { change: Math.abs(change), before: t(`report.trend.before.${kind}`) };
    if (change === 0) return t('report.trend.level', parts);
    return t(change > 0 ? 'report.trend.higher' : 'report.trend.lower', parts);
  }

  return (
    <Card>
      <View style={styles.heading}>
        <AppText>{t('report.trend.average', { score: average })}</AppText>
        <BandLabel band={summary.band} />
      </View>
      <TrendChart
        summary={t('report.trend.scoreSummary', { low, high })}
        slots={slots}
        levels={levels.map((value) => ({ value, label: String(value) }))}
        captions={isWeek ? captions : undefined}
        onOpen={onOpen}
      >
        {({ xOf, yOf }) => {
          const points = scores.map((score, slot) =>
            score === null ? null : { x: xOf(slot), y: yOf(score) },
          );
          const dotsOf = (band: Band): string =>
            points
              .map((point, slot) =>
                point && bands[slot] === band
                  ? circlePath(point.x, point.y, isWeek ? 4.5 : 2.5)
                  : '',
              )
              .join('');
          return (
            <>
              <Path
                testID="score-line"
                d={linePath(points)}
                fill="none"
                stroke={palette.controlEdge}
                strokeWidth={1.5}
                strokeLinejoin="round"
              />
              {shownBands.map((band) => (
                <Path
                  key={band}
                  d={dotsOf(band)}
                  fill={band === 'short' ? palette.card : palette[BAND_TONES[band]]}
                  stroke={palette[BAND_TONES[band]]}
                  strokeWidth={isWeek ? 2 : 1.5}
                />
              ))}
            </>
          );
        }}
      </TrendChart>
      <Legend
        keys={shownBands.map((band) => ({
          shape: band === 'short' ? 'ring' : 'dot',
          colour: BAND_TONES[band],
          label: t(`report.bands.${band}`),
        }))}
      />
      {before && <AppText variant="note">{compareWith(before.score)}</AppText>}
    </Card>
  );
}
