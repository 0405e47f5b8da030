import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const GRID_INSET = 6;

export const styles = StyleSheet.create({
  card: {
    gap: SPACE.hair,
    paddingHorizontal: GRID_INSET,
    paddingTop: 0,
    paddingBottom: SPACE.snug,
  },
  edgeToEdge: {
    marginHorizontal: -SPACE.gutter,
    paddingHorizontal: 0,
    borderLeftWidth: 0,
    borderRightWidth: 0,
    borderRadius: 0,
  },
  header: { paddingHorizontal: SPACE.roomy - GRID_INSET },
  footer: { paddingHorizontal: SPACE.roomy - GRID_INSET, paddingTop: SPACE.tight },
  week: { flexDirection: 'row' },
  column: { flex: 1, minWidth: 0 },
});
