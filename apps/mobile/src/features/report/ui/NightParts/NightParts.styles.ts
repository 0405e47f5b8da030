import { CORNER, SPACE, themedStyles } from '@/theme';

export const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.snug },
  part: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: SPACE.block,
    paddingVertical: SPACE.snug,
    borderRadius: CORNER.control,
    borderWidth: 1,
    borderColor: palette.controlEdge,
  },
  selected: { borderColor: palette.accent, backgroundColor: palette.accentWash },
}));
