import { CORNER, SPACE, themedStyles } from '@/theme';

export const useStyles = themedStyles((palette) => ({
  face: { justifyContent: 'center', gap: SPACE.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  box: {
    justifyContent: 'space-between',
    minHeight: 52,
    paddingHorizontal: SPACE.lg,
    borderRadius: CORNER.control,
    borderWidth: 1,
    borderColor: palette.controlEdge,
    backgroundColor: palette.card,
  },
  text: { flexShrink: 1 },
}));
