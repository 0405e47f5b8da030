import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  part: { justifyContent: 'center', gap: SPACE.tight },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
  name: { flex: 1 },
});
