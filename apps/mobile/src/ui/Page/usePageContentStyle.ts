import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_WIDTH, SPACE } from '@/theme';

/** The page's gutters as padding alone, so that it also suits a list's `contentContainerStyle`. */
export function usePageContentStyle(): ViewStyle {
  const { width } = useWindowDimensions();
  const { left, right, bottom } = useSafeAreaInsets();
  const side = Math.max(SPACE.gutter + Math.max(left, right), (width - COLUMN_WIDTH) / 2);
  return { paddingHorizontal: side, paddingTop: SPACE.snug, paddingBottom: bottom + SPACE.wide };
}
