import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  welcome: { alignItems: 'center', gap: SPACE.snug, marginBottom: SPACE.roomy },
  note: { marginVertical: SPACE.block },
});
