import { CORNER, SPACE, themedStyles } from '@/theme';

/** Half of the gap that shows between two days. It is part of each day's target. */
export const INSET = SPACE.hair;

export const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 2 * INSET },
  day: { paddingHorizontal: INSET },
  ofSeven: { flex: 1, minWidth: 0 },
  ofFour: { width: '25%' },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACE.tight + 2,
    borderRadius: CORNER.control,
    borderWidth: 1,
    borderColor: palette.controlEdge,
  },
  // Keeps the lines level with those of a day that has a note.
  headed: { justifyContent: 'flex-start' },
  checked: { borderColor: palette.accent, backgroundColor: palette.accentWash },
  // The padding gives back what the border takes, so the row keeps its height.
  current: { borderWidth: 2, borderColor: palette.ink, paddingVertical: SPACE.tight + 1 },
}));
