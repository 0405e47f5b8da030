import { CORNER, SPACE, themedStyles } from '@/theme';

export const useStyles = themedStyles((palette) => ({
  menu: { gap: SPACE.tight },
  member: { padding: SPACE.block, paddingBottom: SPACE.roomy, gap: SPACE.hair },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACE.block,
    padding: SPACE.block,
    borderRadius: CORNER.control,
  },
  current: { backgroundColor: palette.accentWash },
  label: { flexShrink: 1 },
}));
