import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  body: { gap: SPACE.hair, paddingHorizontal: SPACE.roomy, paddingVertical: SPACE.block },
  // Over the row's button and not inside it, so that each is a control of its own.
  toggle: { position: 'absolute', top: SPACE.tight, right: SPACE.roomy },
  problem: { marginHorizontal: SPACE.snug, marginBottom: SPACE.snug },
});
