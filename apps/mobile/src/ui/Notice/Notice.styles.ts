import { CORNER, SPACE, themedStyles } from '@/theme';

export const useStyles = themedStyles((palette) => ({
  notice: {
    flexDirection: 'row',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: CORNER.card,
  },
  info: { borderWidth: 1, borderColor: palette.hairline, backgroundColor: palette.card },
  caution: { backgroundColor: palette.cautionWash },
  problem: { backgroundColor: palette.problemWash },
  words: { flex: 1, gap: SPACE.xxs },
  action: { alignSelf: 'flex-start', justifyContent: 'center', marginBottom: -SPACE.sm },
  actionLabel: { textDecorationLine: 'underline' },
}));
