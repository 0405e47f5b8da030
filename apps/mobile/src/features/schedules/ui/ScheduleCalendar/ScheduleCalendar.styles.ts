import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACE.block },
  title: { flex: 1 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.block, rowGap: SPACE.tight },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
  hint: { marginLeft: 'auto' },
});
