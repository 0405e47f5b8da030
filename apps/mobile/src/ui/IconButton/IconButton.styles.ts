import { CORNER, themedStyles } from '@/theme';

export const useStyles = themedStyles((palette) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNER.control },
  outlined: { borderWidth: 1, borderColor: palette.controlEdge },
}));
