import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  card: { marginHorizontal: SPACE.gutter, marginBottom: SPACE.snug },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.snug },
  button: { flexGrow: 1 },
});
