import { CORNER, SPACE, themedStyles } from '@/theme';

export const useStyles = themedStyles((palette) => ({
  scale: { gap: SPACE.tight },
  cells: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: CORNER.control,
    borderWidth: 1,
    borderColor: palette.controlEdge,
  },
  cell: { flex: 1, justifyContent: 'center' },
  divided: { borderLeftWidth: 1, borderColor: palette.controlEdge },
  selected: { backgroundColor: palette.accent },
  ends: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACE.block },
  worst: { flexShrink: 1 },
  best: { flexShrink: 1, textAlign: 'right' },
}));
