import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.snug,
    paddingVertical: SPACE.block,
  },
  words: { flex: 1 },
  outcome: { alignItems: 'flex-end', maxWidth: '40%' },
});
