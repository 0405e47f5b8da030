import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.snug },
  shortcut: { flexGrow: 1, minWidth: '28%', paddingHorizontal: SPACE.snug },
});
