import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.snug },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: SPACE.hair,
    paddingVertical: SPACE.block,
    paddingRight: SPACE.tight,
  },
  wide: { flexBasis: '100%' },
});
