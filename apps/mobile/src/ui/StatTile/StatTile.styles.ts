import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: SPACE.xxs,
    paddingVertical: SPACE.md,
    paddingRight: SPACE.xs,
  },
  wide: { flexBasis: '100%' },
});
