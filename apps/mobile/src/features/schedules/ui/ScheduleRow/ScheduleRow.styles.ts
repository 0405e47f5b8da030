import { StyleSheet } from 'react-native';

import { CORNER, SPACE } from '@/theme';

const TOGGLE_ROOM = 60;

export const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  body: { gap: SPACE.hair, paddingHorizontal: SPACE.roomy, paddingVertical: SPACE.block },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.snug,
    paddingRight: TOGGLE_ROOM,
  },
  dot: { width: 10, height: 10, borderRadius: CORNER.round },
  // Over the row's button and not inside it, so that each is a control of its own.
  toggle: { position: 'absolute', top: SPACE.snug, right: SPACE.roomy },
  problem: { marginHorizontal: SPACE.snug, marginBottom: SPACE.snug },
});
