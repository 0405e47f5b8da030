import { CORNER, SPACE, themedStyles } from '@/theme';

export const useStyles = themedStyles((palette) => ({
  block: { gap: SPACE.snug },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACE.snug,
  },
  news: {
    marginLeft: 'auto',
    paddingHorizontal: SPACE.block,
    paddingVertical: SPACE.tight,
    borderRadius: CORNER.round,
    backgroundColor: palette.accentWash,
  },
}));
