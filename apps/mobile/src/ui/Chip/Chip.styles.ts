import { CORNER, SPACE, themedStyles } from '@/theme';

export const useStyles = themedStyles((palette) => ({
  chip: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACE.block,
    paddingVertical: SPACE.tight,
    borderRadius: CORNER.control,
    borderWidth: 1,
    borderColor: palette.controlEdge,
  },
  selected: { borderColor: palette.accent, backgroundColor: palette.accentWash },
}));
