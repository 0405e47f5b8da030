import { CORNER, themedStyles } from '@/theme';

export const useStyles = themedStyles((palette) => ({
  track: { height: 6, borderRadius: CORNER.round, backgroundColor: palette.hairline },
  fill: { height: '100%', borderRadius: CORNER.round, backgroundColor: palette.accent },
}));
