import { StyleSheet } from 'react-native';

import { CORNER, SPACE } from '@/theme';

export const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.block, rowGap: SPACE.hair },
  key: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tight + SPACE.hair,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
  bar: { width: 12, height: 6, borderRadius: CORNER.round },
  tick: { width: 2, height: 12 },
  dot: { width: 8, height: 8, borderRadius: CORNER.round },
  ring: { width: 9, height: 9, borderRadius: CORNER.round, borderWidth: 2 },
  line: { width: 12, height: 2 },
});
