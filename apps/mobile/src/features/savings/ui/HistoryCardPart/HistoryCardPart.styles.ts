import { CORNER, SPACE, themedStyles } from '@/theme';

export const useStyles = themedStyles((palette) => ({
  line: {
    paddingHorizontal: SPACE.roomy,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: CORNER.card, borderTopRightRadius: CORNER.card },
  last: {
    marginBottom: SPACE.snug,
    borderBottomWidth: 1,
    borderBottomLeftRadius: CORNER.card,
    borderBottomRightRadius: CORNER.card,
  },
  divided: { borderBottomWidth: 1, borderColor: palette.hairline },
}));
