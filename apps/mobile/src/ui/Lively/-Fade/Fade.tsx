import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';

import { FADE_MS } from '@/theme';

const FADE_IN = { animationName: { from: { opacity: 0 } }, animationDuration: FADE_MS };

export function Fade({ style, children }: ViewProps): ReactElement {
  return <Animated.View style={[style, FADE_IN]}>{children}</Animated.View>;
}
