import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  block: { gap: SPACE.sm },

  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  preset: { flexGrow: 1, paddingHorizontal: SPACE.xs },
});
