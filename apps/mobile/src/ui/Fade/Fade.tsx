import type { ReactElement } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { KEYFRAMES, TIMINGS } from './Fade.const';
import type { IFadeProps } from './Fade.typings';

export function Fade({ kind, style, ...view }: IFadeProps): ReactElement {
  const animation = !useReducedMotion() && { animationName: KEYFRAMES[kind], ...TIMINGS[kind] };
  return <Animated.View style={[style, animation]} {...view} />;
}
