import { CORNER, SPACE, themedStyles } from '@/theme';

export const useStyles = themedStyles((palette) => ({
  chip: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.control,
    borderWidth: 1,
    borderColor: palette.controlEdge,
  },
  selected: { borderColor: palette.accent, backgroundColor: palette.accentWash },
}));
