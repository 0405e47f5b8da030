import { CORNER, SPACE, themedStyles } from '@/theme';

export const useStyles = themedStyles((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.snug,
    paddingHorizontal: SPACE.block,
    paddingVertical: SPACE.snug,
    borderRadius: CORNER.control,
  },
  primary: { minHeight: 52, paddingHorizontal: SPACE.roomy, backgroundColor: palette.accent },
  outline: { borderWidth: 1, borderColor: palette.controlEdge },
  quiet: {},
  danger: { borderWidth: 1, borderColor: palette.problem },
  busy: { opacity: 1 },
  label: { flexShrink: 1 },
}));
