import { MINUTES_PER_DAY, toTimeOfDay, weekdayOf } from '@smart-mattress/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Text } from 'react-native-svg';

import { useFormat, useTranslation } from '@/copy';
import { AXIS_FONT, usePalette } from '@/theme';
import { useCardWidth } from '@/ui/Card';

import { placeLabels } from '../../../lib/placeLabels';
import type { WeekDay } from '../../../lib/weekAhead';

const ROW = 24;
const LEFT = 62;
const RADIUS = 5;
const BASELINE = 4;
const HOURS = [0, 6, 12, 18];
const { fontSize } = AXIS_FONT;

const SHAPES = {
  alarm: `m${-RADIUS} 0a${RADIUS} ${RADIUS} 0 1 0 ${2 * RADIUS} 0a${RADIUS} ${RADIUS} 0 1 0 ${-2 * RADIUS} 0`,
  heater: 'm-4.5 -4.5h9v9h-9z',
};

/** Estimates a label's width: kana and kanji are 1 em wide, and other letters about 0.58 em. */
function widthOf(text: string): number {
  return [...text].reduce((sum, letter) => sum + (letter > '\u2fff' ? 1 : 0.58) * fontSize, 0);
}

interface IWeekAheadChartProps {
  days: readonly WeekDay[];
  /** For screen readers. */
  summary: string;
}

export function WeekAheadChart({ days, summary }: IWeekAheadChartProps): ReactElement {
  const palette = usePalette();
  const format = useFormat();
  const { t } = useTranslation();
  const { width, onLayout } = useCardWidth();
  const right = width - RADIUS - 3;
  const bottom = days.length * ROW;
  const xOf = (minute: number): number => LEFT + (minute / MINUTES_PER_DAY) * (right - LEFT);
  const yOf = (row: number): number => (row + 0.5) * ROW;

  const marks = days.flatMap(({ runs }, row) => {
    const inRow = runs
      .map(({ type, skip, minute }) => {
        const label = skip ? t(`schedules.week.skip.${skip}`) : toTimeOfDay(minute);
        const series = skip ? 'skipped' : type;
        // A warm-up ends at its time, so it stands before it, clear of an alarm at the same minute.
        const x = xOf(minute) - (type === 'heater' ? 2 * RADIUS : 0);
        return { type, series, minute, label, labelWidth: widthOf(label), x, y: yOf(row) };
      })
      .sort((a, b) => a.x - b.x);
    const starts = placeLabels(inRow, [LEFT, width], RADIUS + 4);
    return inRow.map((mark, index) => {
      const next = inRow[index + 1];
      const isSaidNext = next?.minute === mark.minute && next.label === mark.label;
      return { ...mark, labelX: isSaidNext ? null : (starts[index] ?? null) };
    });
  });
  const pathOf = (series: string): string =>
    marks.map((m) => (m.series === series ? `M${m.x} ${m.y}${SHAPES[m.type]}` : '')).join('');
  const grid = [
    ...days.map((_, row) => `M0 ${(row + 1) * ROW}H${right}`),
    ...HOURS.map((hour) => `M${xOf(hour * 60)} ${bottom}v4`),
  ];

  return (
    <View accessible role="img" aria-label={summary} onLayout={onLayout}>
      <Svg width={width} height={bottom + ROW - BASELINE}>
        <Path d={grid.join('')} stroke={palette.hairline} />
        <Path d={pathOf('skipped')} fill="none" stroke={palette.controlEdge} strokeWidth={1.5} />
        <Path d={pathOf('heater')} fill={palette.awake} />
        <Path d={pathOf('alarm')} fill={palette.accent} />
        <G {...AXIS_FONT} fill={palette.softInk}>
          {days.map(({ date }, row) => (
            <Text key={date} x={0} y={yOf(row) + BASELINE}>
              {t('schedules.week.day', {
                weekday: format.weekday(weekdayOf(date)),
                day: Number(date.slice(-2)),
              })}
            </Text>
          ))}
          {HOURS.map((hour) => (
            <Text key={hour} x={xOf(hour * 60)} y={bottom + ROW - 6} textAnchor="middle">
              {toTimeOfDay(hour * 60)}
            </Text>
          ))}
          {marks.map(
            ({ label, labelX, y, series }, index) =>
              labelX !== null && (
                <Text
                  key={index}
                  x={labelX}
                  y={y + BASELINE}
                  fill={series === 'skipped' ? palette.softInk : palette.ink}
                >
                  {label}
                </Text>
              ),
          )}
        </G>
      </Svg>
    </View>
  );
}
