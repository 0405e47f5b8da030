import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.snug },
  stack: { flexDirection: 'column-reverse', gap: SPACE.snug },
  words: { flex: 1 },
  // The link is a full tap target, but takes only its text's height in the layout.
  points: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    paddingVertical: SPACE.block,
    marginVertical: SPACE.hair - SPACE.block,
  },
  earned: { flexShrink: 1 },
});
