import { CORNER, SPACE, TAP_SIZE, themedStyles, TYPE } from '@/theme';

export const useStyles = themedStyles((palette) => ({
  field: { gap: SPACE.xs },
  input: {
    minHeight: 52,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: CORNER.control,
    borderWidth: 1,
    borderColor: palette.controlEdge,
    backgroundColor: palette.card,
    color: palette.ink,
    fontSize: TYPE.body.fontSize,
  },
  invalid: { borderColor: palette.problem },
  besideReveal: { paddingRight: TAP_SIZE + SPACE.xs },
  reveal: { position: 'absolute', top: 0, right: SPACE.xxs, bottom: 0 },
}));
