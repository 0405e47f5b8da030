import { useWindowDimensions } from 'react-native';

import { COLUMN_WIDTH, SPACE } from '@/theme';
import { useMeasuredWidth } from '@/ui/useMeasuredWidth';

/** The width inside a card, known well enough for the first frame and then measured. */
export function useCardWidth(): ReturnType<typeof useMeasuredWidth> {
  const column = Math.min(useWindowDimensions().width - 2 * SPACE.gutter, COLUMN_WIDTH);
  return useMeasuredWidth(column - 2 * (SPACE.lg + 1));
}
