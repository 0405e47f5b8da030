import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useFormat } from '@/copy';
import { usePalette } from '@/theme';
import { AppText } from '@/ui/AppText';
import { useCardWidth } from '@/ui/Card';

import { AXIS_WIDTH, HEIGHT, MARGIN, styles, TICK_WIDTH } from './GraphFrame.styles';

export interface IGraphScale {
  /** From a share of the width, 0 to 1. */
  x: (share: number) => number;
  y: (points: number) => number;
}

interface IGraphFrameProps {
  /** The summary for screen readers. */
  label: string;
  /** The most points that must fit. */
  max: number;
  ticks: { share: number; text: string }[];
  children: (scale: IGraphScale) => ReactNode;
}

const AXIS_STEP = 100;
const MAX_AXIS_GROWTH = 1.2;

/** The axes that the month's and the year's graphs share. */
export function GraphFrame({ label, max, ticks, children }: IGraphFrameProps): ReactElement {
  const palette = usePalette();
  const format = useFormat();
  const { width, onLayout } = useCardWidth();
  const top = Math.max(1, Math.ceil(max / AXIS_STEP)) * AXIS_STEP;
  const x = (share: number): number => AXIS_WIDTH + share * (width - AXIS_WIDTH - MARGIN);
  const y = (points: number): number => HEIGHT - MARGIN - (points / top) * (HEIGHT - 2 * MARGIN);
  const levels = [0, top / 2, top];
  const axis = { variant: 'axis', tone: 'soft', maxFontSizeMultiplier: MAX_AXIS_GROWTH } as const;

  return (
    <View accessible role="img" aria-label={label} onLayout={onLayout} style={styles.frame}>
      <Svg width={width} height={HEIGHT}>
        <Path
          d={levels.map((level) => `M${x(0)} ${y(level)}H${x(1)}`).join('')}
          stroke={palette.hairline}
        />
        {children({ x, y })}
      </Svg>
      {levels.map((level) => (
        <AppText key={level} {...axis} style={[styles.level, { top: y(level) - MARGIN }]}>
          {format.number(level)}
        </AppText>
      ))}
      {ticks.map(({ share, text }) => (
        <AppText key={share} {...axis} style={[styles.tick, { left: x(share) - TICK_WIDTH / 2 }]}>
          {text}
        </AppText>
      ))}
    </View>
  );
}
