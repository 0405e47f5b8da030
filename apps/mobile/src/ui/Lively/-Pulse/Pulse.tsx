import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const PULSE = {
  animationName: { to: { opacity: 0.45 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

export function Pulse({ style, ...view }: ViewProps): ReactElement {
  const isStill = useReducedMotion();
  return <Animated.View style={[style, !isStill && PULSE]} {...view} />;
}
