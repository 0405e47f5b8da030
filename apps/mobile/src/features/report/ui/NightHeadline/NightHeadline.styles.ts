import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  stack: { flexDirection: 'column-reverse', gap: SPACE.sm },
  words: { flex: 1 },
  // Thumb-high without pushing the graphs down.
  points: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    paddingVertical: SPACE.md,
    marginVertical: SPACE.xxs - SPACE.md,
  },
  earned: { flexShrink: 1 },
});
