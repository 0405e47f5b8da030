import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  frame: { flexGrow: 0 },
  inHeader: { marginHorizontal: SPACE.gutter, marginBottom: SPACE.snug },
});
