import { CORNER, SPACE, themedStyles } from '@/theme';

export const useStyles = themedStyles((palette) => ({
  block: { gap: SPACE.sm, paddingVertical: SPACE.xl, paddingHorizontal: SPACE.sm },
  disc: {
    alignSelf: 'center',
    marginBottom: SPACE.sm,
    padding: SPACE.gutter,
    borderRadius: CORNER.round,
    backgroundColor: palette.accentWash,
  },
  action: {
    alignSelf: 'center',
    maxWidth: '100%',
    marginTop: SPACE.sm,
    paddingHorizontal: SPACE.xl,
  },
}));
