import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  body: { gap: SPACE.xxs, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  // Over the row's button and not inside it, so that each is a control of its own.
  toggle: { position: 'absolute', top: SPACE.xs, right: SPACE.lg },
  problem: { marginHorizontal: SPACE.sm, marginBottom: SPACE.sm },
});
