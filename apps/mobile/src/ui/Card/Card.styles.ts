import { CORNER, SPACE, themedStyles } from '@/theme';

export const useStyles = themedStyles((palette) => ({
  card: { gap: SPACE.snug, padding: SPACE.roomy, borderRadius: CORNER.card, borderWidth: 1 },
  plain: { backgroundColor: palette.card, borderColor: palette.hairline },
  wash: { backgroundColor: palette.accentWash, borderColor: palette.accentWash },
  rows: { gap: 0, paddingVertical: SPACE.tight },
}));
