import { CORNER, SPACE, themedStyles } from '@/theme';

export const useStyles = themedStyles((palette) => ({
  menu: { gap: SPACE.xs },
  member: { padding: SPACE.md, paddingBottom: SPACE.lg, gap: SPACE.xxs },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: CORNER.control,
  },
  current: { backgroundColor: palette.accentWash },
  label: { flexShrink: 1 },
}));
