import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.roomy },
  stack: { gap: SPACE.snug },
  words: { flex: 1 },
  summary: { alignItems: 'flex-start', gap: SPACE.hair },
});
