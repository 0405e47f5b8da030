import { CORNER, themedStyles } from '@/theme';

export const useStyles = themedStyles((palette) => ({
  target: { justifyContent: 'center', alignItems: 'flex-start' },
  track: {
    justifyContent: 'center',
    width: 52,
    height: 32,
    borderRadius: CORNER.round,
    borderWidth: 2,
    borderColor: palette.controlEdge,
  },
  trackOn: { alignItems: 'flex-end', borderColor: palette.accent, backgroundColor: palette.accent },
  knob: {
    width: 18,
    height: 18,
    marginHorizontal: 5,
    borderRadius: CORNER.round,
    backgroundColor: palette.controlEdge,
  },
  knobOn: { width: 24, height: 24, marginHorizontal: 2, backgroundColor: palette.inkOnAccent },
}));
