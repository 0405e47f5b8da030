import { StyleSheet } from 'react-native';

import { CORNER, SPACE } from '@/theme';

export const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
  title: { flex: 1 },
  row: { flexDirection: 'row', marginHorizontal: -SPACE.tight },
  cell: { width: '33.33%', gap: SPACE.tight, paddingHorizontal: SPACE.tight },
  picture: { overflow: 'hidden', borderRadius: CORNER.control },
});
