import { SPACE, themedStyles } from '@/theme';

export const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  scrolled: { flexGrow: 1 },
  column: { flexGrow: 1, gap: SPACE.block },
  headerless: { paddingTop: SPACE.wide },
  centered: { justifyContent: 'center' },
  footer: {
    gap: SPACE.snug,
    paddingTop: SPACE.block,
    borderTopWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.page,
  },
}));
