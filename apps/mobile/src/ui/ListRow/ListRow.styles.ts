import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.block, minHeight: 52 },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.block,
    paddingVertical: SPACE.block,
  },
  names: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
  value: { maxWidth: '100%' },
});
