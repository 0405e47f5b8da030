import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: SPACE.xxs,
    paddingVertical: SPACE.md,
    paddingRight: SPACE.sm,
  },
  wide: { flexBasis: '100%' },
});
