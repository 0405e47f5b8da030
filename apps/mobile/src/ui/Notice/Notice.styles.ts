import { CORNER, SPACE, themedStyles } from '@/theme';

export const useStyles = themedStyles((palette) => ({
  notice: {
    flexDirection: 'row',
    gap: SPACE.block,
    paddingHorizontal: SPACE.roomy,
    paddingVertical: SPACE.block,
    borderRadius: CORNER.card,
  },
  info: { borderWidth: 1, borderColor: palette.hairline, backgroundColor: palette.card },
  caution: { backgroundColor: palette.cautionWash },
  problem: { backgroundColor: palette.problemWash },
  words: { flex: 1, gap: SPACE.hair },
  action: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    justifyContent: 'center',
    marginBottom: -SPACE.snug,
  },
  actionLabel: { textDecorationLine: 'underline' },
}));
