import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { COLUMN_WIDTH, SPACE } from '@/theme';

/**
 * The width inside a card, for the view that gets `onLayout`. It is worked out for the first frame,
 * so that a chart draws at once, and then measured. A hidden screen measures 0, which is ignored.
 */
export function useCardWidth(): { width: number; onLayout: (event: LayoutChangeEvent) => void } {
  const column = Math.min(useWindowDimensions().width - 2 * SPACE.gutter, COLUMN_WIDTH);
  const [width, setWidth] = useState(Math.round(column - 2 * (SPACE.roomy + 1)));
  return {
    width,
    onLayout({ nativeEvent: { layout } }) {
      if (layout.width > 0) setWidth(Math.round(layout.width));
    },
  };
}
