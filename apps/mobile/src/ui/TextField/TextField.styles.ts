import { CORNER, SPACE, TAP_SIZE, themedStyles, TYPE } from '@/theme';

export const useStyles = themedStyles((palette) => ({
  field: { gap: SPACE.tight },
  input: {
    minHeight: 52,
    paddingHorizontal: SPACE.roomy,
    paddingVertical: SPACE.block,
    borderRadius: CORNER.control,
    borderWidth: 1,
    borderColor: palette.controlEdge,
    backgroundColor: palette.card,
    color: palette.ink,
    fontSize: TYPE.sentence.fontSize,
  },
  invalid: { borderColor: palette.problem },
  besideReveal: { paddingRight: TAP_SIZE + SPACE.tight },
  reveal: { position: 'absolute', top: 0, right: SPACE.hair, bottom: 0 },
}));
