import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { KEYFRAMES, TIMINGS } from './Fade.const';
import type { IFadeProps } from './Fade.typings';

// React Native's types lack react-native-web's CSS animations.
const animation = (kind: IFadeProps['kind']): object => ({
  animationKeyframes: [KEYFRAMES[kind]],
  ...TIMINGS[kind],
});

const styles = StyleSheet.create({
  appear: animation('appear'),
  emerge: animation('emerge'),
  pulse: animation('pulse'),
});

/** With reduced motion, a rule in `public/index.html` turns the animation off. */
export function Fade({ kind, style, ...view }: IFadeProps): ReactElement {
  return <View style={[style, styles[kind]]} {...view} />;
}
