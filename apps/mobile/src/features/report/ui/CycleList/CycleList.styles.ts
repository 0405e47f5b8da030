import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  row: { minHeight: 0, paddingVertical: SPACE.xxs },
});
