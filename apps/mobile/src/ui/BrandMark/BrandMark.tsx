import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/theme';

import mark from './mark.json';

/** A moon over a moving mattress. The app's icons are drawn from the same paths. */
export function BrandMark({ size = 64 }: { size?: number }): ReactElement {
  const { accent } = usePalette();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={mark.moon} fill={accent} />
        <Path
          d={mark.wave}
          fill="none"
          stroke={accent}
          strokeWidth={mark.waveWidth}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
