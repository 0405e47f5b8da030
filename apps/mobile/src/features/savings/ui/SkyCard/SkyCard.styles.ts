import { CORNER, SPACE, themedStyles } from '@/theme';
import { SKY_COLORS } from '@/theme/skyColors';

export const useStyles = themedStyles((palette) => ({
  card: {
    overflow: 'hidden',
    borderRadius: CORNER.card,
    borderWidth: 1,
    borderColor: palette.hairline,
  },
  ground: {
    // Covers the seam under a picture whose height is no whole number of pixels.
    marginTop: -1,
    gap: SPACE.hair,
    padding: SPACE.roomy,
    paddingTop: SPACE.snug,
    backgroundColor: SKY_COLORS.ground,
  },
  titles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.snug,
  },
  ink: { color: SKY_COLORS.ink },
  softInk: { color: SKY_COLORS.softInk },
  name: { color: SKY_COLORS.warmHalo },
  notes: { marginTop: SPACE.snug, lineHeight: 24 },
}));
