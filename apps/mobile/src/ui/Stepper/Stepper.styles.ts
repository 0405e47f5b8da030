import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -SPACE.snug,
    marginHorizontal: -SPACE.block,
  },
  name: { flexShrink: 1 },
});
