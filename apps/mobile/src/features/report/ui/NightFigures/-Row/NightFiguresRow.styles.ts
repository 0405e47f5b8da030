import { CORNER, SPACE, themedStyles } from '@/theme';

const DOT = 18;
const TRACK = { height: 6, borderRadius: CORNER.round };

export const useStyles = themedStyles((palette) => ({
  figure: { gap: SPACE.hair },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.snug },
  name: { flexGrow: 1, flexShrink: 1 },
  value: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACE.tight },
  bar: { height: DOT + SPACE.hair, justifyContent: 'center' },
  track: { ...TRACK, backgroundColor: palette.hairline },
  healthy: { ...TRACK, position: 'absolute', backgroundColor: palette.good },
  // Both marks have a rim in the card's colour, which parts them from the bar.
  usual: {
    position: 'absolute',
    width: 4,
    height: DOT + SPACE.snug,
    marginLeft: -2,
    borderWidth: 1,
    borderColor: palette.card,
    backgroundColor: palette.softInk,
  },
  dot: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    marginLeft: -DOT / 2,
    borderRadius: CORNER.round,
    borderWidth: 2,
    borderColor: palette.card,
    backgroundColor: palette.ink,
  },
}));
