import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.snug, marginTop: -SPACE.snug },
  words: { flexShrink: 1 },
});
