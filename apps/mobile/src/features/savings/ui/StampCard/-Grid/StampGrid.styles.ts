import { CORNER, SPACE, themedStyles } from '@/theme';

const STAMP_SIZE = 32;

export const useStyles = themedStyles((palette) => ({
  grid: { flexDirection: 'row', justifyContent: 'space-between' },
  column: { alignItems: 'center', gap: SPACE.tight },
  place: {
    alignItems: 'center',
    justifyContent: 'center',
    width: STAMP_SIZE,
    height: STAMP_SIZE,
    borderRadius: CORNER.round,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.controlEdge,
  },
  uncounted: { borderWidth: 0, backgroundColor: palette.controlEdge, transform: [{ scale: 0.15 }] },
  stamp: { borderStyle: 'solid', borderColor: palette.good, backgroundColor: palette.goodWash },
}));
