import { FADE_MS } from '@/theme';

export const KEYFRAMES = { appear: { from: { opacity: 0 } }, pulse: { to: { opacity: 0.45 } } };

export const TIMINGS = {
  appear: { animationDuration: `${FADE_MS}ms` },
  pulse: {
    animationDuration: '900ms',
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
} as const;
