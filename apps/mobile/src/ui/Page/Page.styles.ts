import { SPACE, themedStyles } from '@/theme';

export const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  scrolled: { flexGrow: 1 },
  column: { flexGrow: 1, gap: SPACE.md },
  headerless: { paddingTop: SPACE.xl },
  centered: { justifyContent: 'center' },
  footer: {
    gap: SPACE.sm,
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.page,
  },
}));
