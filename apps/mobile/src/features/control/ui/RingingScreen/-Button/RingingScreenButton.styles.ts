import { CORNER, SPACE, themedStyles } from '@/theme';

export const useStyles = themedStyles((palette) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.roomy,
    borderRadius: CORNER.sheet,
    borderWidth: 1,
  },
  // Shares of the height, so that on any phone a thumb cannot take one for the other.
  stop: { height: '12%', borderColor: palette.controlEdge },
  snooze: { height: '20%', borderColor: palette.accent, backgroundColor: palette.accentWash },
}));
