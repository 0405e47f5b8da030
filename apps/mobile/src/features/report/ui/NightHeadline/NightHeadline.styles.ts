import { StyleSheet } from 'react-native';

import { SPACE, TAP_SIZE } from '@/theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  words: { flex: 1 },
  // Thumb-high without pushing the graphs down.
  points: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    minHeight: TAP_SIZE,
    marginVertical: -SPACE.sm,
  },
  earned: { flexShrink: 1 },
});
