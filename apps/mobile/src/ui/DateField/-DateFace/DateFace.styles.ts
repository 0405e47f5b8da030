import { CORNER, SPACE, themedStyles } from '@/theme';

export const useStyles = themedStyles((palette) => ({
  face: { justifyContent: 'center', gap: SPACE.tight },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
  box: {
    justifyContent: 'space-between',
    minHeight: 52,
    paddingHorizontal: SPACE.roomy,
    borderRadius: CORNER.control,
    borderWidth: 1,
    borderColor: palette.controlEdge,
    backgroundColor: palette.card,
  },
  text: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  part: { maxWidth: '100%' },
}));
