import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  card: { gap: SPACE.block + SPACE.hair },
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.snug },
  total: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
