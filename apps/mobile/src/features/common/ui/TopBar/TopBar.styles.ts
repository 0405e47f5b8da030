import { COLUMN_WIDTH, SPACE, themedStyles } from '@/theme';

export const useStyles = themedStyles((palette) => ({
  bar: { backgroundColor: palette.page },
  column: { width: '100%', maxWidth: COLUMN_WIDTH + 2 * SPACE.gutter, alignSelf: 'center' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tight,
    paddingVertical: SPACE.tight,
    paddingLeft: SPACE.snug,
    paddingRight: SPACE.gutter,
  },
  title: { flexShrink: 1 },
  banner: { marginHorizontal: SPACE.gutter, marginBottom: SPACE.snug },
}));
