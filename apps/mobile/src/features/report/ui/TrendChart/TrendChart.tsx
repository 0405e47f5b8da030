import { DAYS_PER_WEEK, weekdayOf, type LocalDate } from '@smart-mattress/domain';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Text } from 'react-native-svg';

import { useFormat } from '@/copy';
import { AXIS_FONT, usePalette } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Card, useCardWidth } from '@/ui/Card';
import { TouchLayer } from '@/ui/TouchLayer';

import { BASELINE, LABEL_WIDTH } from '../../lib/chart';
import type { Slot } from '../../lib/slotsOf';

const TOP = 20;
const PLOT_BOTTOM = 150;
const HEIGHT = PLOT_BOTTOM + 26;

interface IScales {
  xOf: (slot: number) => number;
  yOf: (value: number) => number;
  slotWidth: number;
}

interface ITrendChartProps {
  takeaway: string;
  /** For screen readers. */
  summary: string;
  slots: readonly Slot[];
  /** The grid lines, from the top one to the bottom one. */
  levels: readonly { value: number; label: string }[];
  onOpen: (date: LocalDate) => void;
  children: (scales: IScales) => ReactNode;
}

/** The card, grid and dates of a chart with one slot a night. A tap opens the night under it. */
export function TrendChart({
  takeaway,
  summary,
  slots,
  levels,
  onOpen,
  children,
}: ITrendChartProps): ReactElement {
  const palette = usePalette();
  const format = useFormat();
  const { width, onLayout } = useCardWidth();
  const slotWidth = (width - LABEL_WIDTH) / slots.length;
  const [top, bottom] = [levels[0]!.value, levels.at(-1)!.value];
  const xOf = (slot: number): number => LABEL_WIDTH + (slot + 0.5) * slotWidth;
  const yOf = (value: number): number =>
    TOP + ((value - top) / (bottom - top)) * (PLOT_BOTTOM - TOP);
  const isWeek = slots.length === DAYS_PER_WEEK;

  function openAt(x: number): void {
    const slot = slots[Math.floor((x - LABEL_WIDTH) / slotWidth)];
    if (slot?.session) onOpen(slot.date);
  }

  return (
    <Card>
      <AppText>{takeaway}</AppText>

      <View accessible role="img" aria-label={summary} onLayout={onLayout}>
        <Svg width={width} height={HEIGHT}>
          <Path
            d={levels.map(({ value }) => `M${LABEL_WIDTH} ${yOf(value)}H${width}`).join('')}
            stroke={palette.hairline}
          />
          <G {...AXIS_FONT} fill={palette.softInk}>
            {levels.map(({ value, label }) => (
              <Text key={value} y={yOf(value) + BASELINE}>
                {label}
              </Text>
            ))}
            {slots.map(
              ({ date }, index) =>
                (isWeek || index % DAYS_PER_WEEK === 0) && (
                  <Text key={date} x={xOf(index)} y={HEIGHT - BASELINE} textAnchor="middle">
                    {isWeek ? format.weekday(weekdayOf(date)) : String(index + 1)}
                  </Text>
                ),
            )}
            {children({ xOf, yOf, slotWidth })}
          </G>
        </Svg>
        <TouchLayer onPoint={openAt} />
      </View>
    </Card>
  );
}
