import { CORNER, themedStyles } from '@/theme';

export const useStyles = themedStyles((palette) => ({
  block: { borderRadius: CORNER.card, backgroundColor: palette.hairline },
}));
