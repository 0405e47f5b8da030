import { FADE_MS } from '@/theme';

export const KEYFRAMES = {
  appear: { from: { opacity: 0 } },
  emerge: { from: { opacity: 0 } },
  pulse: { to: { opacity: 0.45 } },
};

export const TIMINGS = {
  appear: { animationDuration: `${FADE_MS}ms` },
  emerge: { animationDuration: '1800ms', animationTimingFunction: 'ease-in-out' },
  pulse: {
    animationDuration: '900ms',
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
} as const;
