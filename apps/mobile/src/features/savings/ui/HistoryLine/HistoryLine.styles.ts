import { CORNER, SPACE, themedStyles } from '@/theme';

/** Each line draws its share of the month's card, which the list cannot draw as one view. */
export const useStyles = themedStyles((palette) => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.block,
    paddingHorizontal: SPACE.roomy,
    paddingVertical: SPACE.block,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: CORNER.card, borderTopRightRadius: CORNER.card },
  last: { borderBottomLeftRadius: CORNER.card, borderBottomRightRadius: CORNER.card },
  words: { flex: 1 },
}));
