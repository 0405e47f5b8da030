import { DAYS_PER_WEEK, weekdayOf, type LocalDate, type Night } from '@smart-mattress/domain';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Text } from 'react-native-svg';

import { useFormat } from '@/copy';
import { AXIS_FONT, usePalette } from '@/theme';
import { useCardWidth } from '@/ui/Card';
import { TouchLayer } from '@/ui/TouchLayer';

import { BASELINE, LABEL_WIDTH } from '../../lib/chart';
import type { Bar } from '../../lib/nightGeometry';

const PLOT_HEIGHT = 128;
const DATES_HEIGHT = 24;
/** Above the plot, with and without a row of captions. */
const TOP = { captioned: 30, plain: 10 };
const WIDEST_BAR = 20;

interface IScales {
  xOf: (slot: number) => number;
  yOf: (value: number) => number;
  /** Where a night's bar stands, from side to side. */
  barOf: (slot: number) => Bar;
  /** A path across the whole plot at this value. */
  lineAt: (value: number) => string;
}

interface ITrendChartProps {
  /** For screen readers. */
  summary: string;
  slots: readonly Night[];
  /** The grid lines, from the top one to the bottom one. */
  levels: readonly { value: number; label: string }[];
  /** One for each slot. They stand in a row above the plot, where no line can cross them. */
  captions?: readonly string[];
  plotHeight?: number;
  onOpen: (date: LocalDate) => void;
  children: (scales: IScales) => ReactNode;
}

/** The grid and dates of a chart with one slot a night. A tap opens the night under it. */
export function TrendChart({
  summary,
  slots,
  levels,
  captions,
  plotHeight = PLOT_HEIGHT,
  onOpen,
  children,
}: ITrendChartProps): ReactElement {
  const palette = usePalette();
  const format = useFormat();
  const { width, onLayout } = useCardWidth();
  const plotTop = captions ? TOP.captioned : TOP.plain;
  const height = plotTop + plotHeight + DATES_HEIGHT;
  const slotWidth = (width - LABEL_WIDTH) / slots.length;
  const barWidth = Math.min(WIDEST_BAR, slotWidth * 0.7);
  const [top, bottom] = [levels[0]!.value, levels.at(-1)!.value];
  const xOf = (slot: number): number => LABEL_WIDTH + (slot + 0.5) * slotWidth;
  const yOf = (value: number): number => plotTop + ((value - top) / (bottom - top)) * plotHeight;
  const barOf = (slot: number): Bar => ({ x: xOf(slot) - barWidth / 2, width: barWidth });
  const lineAt = (value: number): string => `M${LABEL_WIDTH} ${yOf(value)}H${width}`;
  const isWeek = slots.length === DAYS_PER_WEEK;

  function openAt(x: number): void {
    const night = slots[Math.floor((x - LABEL_WIDTH) / slotWidth)];
    if (night?.sessions.length) onOpen(night.nightOf);
  }

  return (
    <View accessible role="img" aria-label={summary} onLayout={onLayout}>
      <Svg width={width} height={height}>
        <Path d={levels.map(({ value }) => lineAt(value)).join('')} stroke={palette.hairline} />
        <G {...AXIS_FONT} fill={palette.softInk}>
          {levels.map(({ value, label }) => (
            <Text key={value} y={yOf(value) + BASELINE}>
              {label}
            </Text>
          ))}
          <G textAnchor="middle">
            {slots.map(
              ({ nightOf }, slot) =>
                (isWeek || slot % DAYS_PER_WEEK === 0) && (
                  <Text key={nightOf} x={xOf(slot)} y={height - BASELINE}>
                    {isWeek ? format.weekday(weekdayOf(nightOf)) : String(slot + 1)}
                  </Text>
                ),
            )}
            {captions?.map((caption, slot) => (
              <Text
                key={slot}
                x={xOf(slot)}
                y={TOP.plain + BASELINE}
                fill={palette.ink}
                fontWeight="700"
              >
                {caption}
              </Text>
            ))}
          </G>
        </G>
        {children({ xOf, yOf, barOf, lineAt })}
      </Svg>
      <TouchLayer onPoint={openAt} />
    </View>
  );
}
