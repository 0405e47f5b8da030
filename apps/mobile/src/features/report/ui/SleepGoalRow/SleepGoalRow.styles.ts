import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  footer: { marginTop: SPACE.tight, marginBottom: -SPACE.block },
  stepper: { flexDirection: 'row', alignItems: 'center', marginVertical: SPACE.snug },
  value: { flex: 1 },
});
