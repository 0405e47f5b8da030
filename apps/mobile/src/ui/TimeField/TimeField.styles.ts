import { CORNER, SPACE, themedStyles } from '@/theme';

export const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.snug },
  box: {
    padding: SPACE.roomy,
    borderRadius: CORNER.card,
    borderWidth: 1,
    borderColor: palette.controlEdge,
    backgroundColor: palette.card,
  },
  wheels: { alignSelf: 'center' },
}));
