import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight, maxWidth: '100%' },
  word: { flexShrink: 1 },
});
