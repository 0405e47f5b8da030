import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  card: { paddingBottom: SPACE.block },
  header: { flexDirection: 'row', alignItems: 'center' },
  question: { flex: 1, paddingVertical: SPACE.snug },
  skip: { marginRight: -SPACE.block },
});
