import { StyleSheet } from 'react-native';

import { DISABLED, SPACE, TAP_SIZE } from '@/theme';

export const styles = StyleSheet.create({
  block: { gap: SPACE.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  rail: { flex: 1 },
  slider: { height: TAP_SIZE },
  disabled: DISABLED,
});
