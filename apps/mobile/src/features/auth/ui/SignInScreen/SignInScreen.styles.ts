import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  welcome: { alignItems: 'center', gap: SPACE.sm, marginBottom: SPACE.lg },
  note: { marginVertical: SPACE.md },
});
