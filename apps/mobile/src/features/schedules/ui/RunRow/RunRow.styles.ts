import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.snug,
    paddingVertical: SPACE.block,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 100, justifyContent: 'center' },
  fullWidth: { flexBasis: '100%' },
  largeWords: { flexBasis: 140 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.snug, maxWidth: '100%' },
});
