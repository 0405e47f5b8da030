import { COLUMN_WIDTH, CORNER, SPACE, themedStyles } from '@/theme';

export const useStyles = themedStyles((palette) => ({
  page: { flex: 1, alignItems: 'center', backgroundColor: palette.page },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, padding: SPACE.gutter },
  scroll: { marginBottom: SPACE.roomy, borderRadius: CORNER.sheet },
  words: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.tight,
  },
  failure: { marginBottom: SPACE.block },
  gap: { height: '8%' },
}));
