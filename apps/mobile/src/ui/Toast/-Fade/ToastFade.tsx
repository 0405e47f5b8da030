import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';

import { FADE_MS } from '@/theme';

const FADE_IN = { animationName: { from: { opacity: 0 } }, animationDuration: FADE_MS };

/** A file of its own, so that the first screen does not wait for Reanimated to load. */
export function ToastFade({ style, children }: ViewProps): ReactElement {
  return <Animated.View style={[style, FADE_IN]}>{children}</Animated.View>;
}
