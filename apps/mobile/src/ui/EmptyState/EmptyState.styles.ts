import { CORNER, SPACE, themedStyles } from '@/theme';

export const useStyles = themedStyles((palette) => ({
  block: { gap: SPACE.snug, paddingVertical: SPACE.wide, paddingHorizontal: SPACE.snug },
  disc: {
    alignSelf: 'center',
    marginBottom: SPACE.snug,
    padding: SPACE.gutter,
    borderRadius: CORNER.round,
    backgroundColor: palette.accentWash,
  },
  action: {
    alignSelf: 'center',
    maxWidth: '100%',
    marginTop: SPACE.snug,
    paddingHorizontal: SPACE.wide,
  },
}));
