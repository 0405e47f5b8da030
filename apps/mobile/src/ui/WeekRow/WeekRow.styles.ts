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
  selected: { borderColor: palette.accent, backgroundColor: palette.accentWash },
}));
