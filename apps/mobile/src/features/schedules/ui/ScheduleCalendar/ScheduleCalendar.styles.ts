import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACE.block },
  title: { flex: 1 },
  marks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    minHeight: 16,
    marginTop: 'auto',
  },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.block, rowGap: SPACE.tight },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
  hint: { marginLeft: 'auto' },
});
