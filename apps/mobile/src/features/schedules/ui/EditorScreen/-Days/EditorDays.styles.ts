import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', marginVertical: -SPACE.snug },
  preset: { flexGrow: 1, paddingHorizontal: SPACE.tight },
});
