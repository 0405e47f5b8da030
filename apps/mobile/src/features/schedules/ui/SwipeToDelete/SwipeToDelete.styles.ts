import { CORNER, SPACE, themedStyles } from '@/theme';

/** A row let go beyond this is deleted. */
export const DELETE_DISTANCE = 96;

export const useStyles = themedStyles((palette) => ({
  ground: { borderRadius: CORNER.card, backgroundColor: palette.problemWash },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.tight,
    width: DELETE_DISTANCE + SPACE.roomy,
  },
}));
