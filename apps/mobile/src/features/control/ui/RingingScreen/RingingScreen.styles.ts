import { COLUMN_WIDTH, CORNER, SPACE, themedStyles } from '@/theme';

export const useStyles = themedStyles((palette) => ({
  page: { flex: 1, alignItems: 'center', backgroundColor: palette.page },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, padding: SPACE.gutter },
  words: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.tight,
    paddingBottom: SPACE.roomy,
  },
  failure: { marginBottom: SPACE.block },
  // Shares of the height, so that on any phone a thumb cannot take one button for the other.
  stop: { height: '10%', borderRadius: CORNER.sheet },
  gap: { height: '8%' },
  snooze: {
    height: '20%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.roomy,
    borderRadius: CORNER.sheet,
    borderWidth: 1,
    borderColor: palette.accent,
    backgroundColor: palette.accentWash,
  },
}));
