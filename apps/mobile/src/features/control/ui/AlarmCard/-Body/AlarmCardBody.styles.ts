import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  inHeader: { marginHorizontal: SPACE.gutter, marginBottom: SPACE.snug },
});
