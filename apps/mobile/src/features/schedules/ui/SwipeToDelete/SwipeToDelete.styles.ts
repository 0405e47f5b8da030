import { CORNER, SPACE, themedStyles } from '@/theme';

export const BUTTON_WIDTH = 96;

export const useStyles = themedStyles((palette) => ({
  ground: { overflow: 'hidden', borderRadius: CORNER.card, backgroundColor: palette.problemWash },
  button: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.tight,
    width: BUTTON_WIDTH,
    // It cannot be pressed during the drag, and should not look dimmed then.
    opacity: 1,
  },
}));
