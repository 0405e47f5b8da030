import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  field: { flexGrow: 1, minWidth: '40%' },
  button: { paddingHorizontal: SPACE.snug },
});
