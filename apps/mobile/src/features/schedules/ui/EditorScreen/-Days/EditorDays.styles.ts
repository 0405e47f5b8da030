import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  block: { gap: SPACE.snug },
  presets: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.tight,
  },
  preset: { flexGrow: 1, paddingHorizontal: SPACE.tight },
});
