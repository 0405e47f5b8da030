import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  dates: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.block },
  date: { flexGrow: 1, minWidth: 160, maxWidth: '100%' },
});
