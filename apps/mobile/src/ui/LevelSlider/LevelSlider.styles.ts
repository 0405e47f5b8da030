import { StyleSheet } from 'react-native';

import { DISABLED, SPACE, TAP_SIZE } from '@/theme';

export const styles = StyleSheet.create({
  block: { gap: SPACE.snug },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.block,
  },
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACE.block },
  rail: { flex: 1 },
  slider: { height: TAP_SIZE },
  disabled: DISABLED,
});
