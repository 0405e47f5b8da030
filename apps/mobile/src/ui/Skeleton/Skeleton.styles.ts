import { CORNER, themedStyles } from '@/theme';

export const PULSE = {
  animationName: { to: { opacity: 0.45 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

export const useStyles = themedStyles((palette) => ({
  block: { borderRadius: CORNER.card, backgroundColor: palette.hairline },
}));
