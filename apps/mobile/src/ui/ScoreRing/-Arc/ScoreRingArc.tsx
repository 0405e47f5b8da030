import type { ReactElement } from 'react';
import { LogBox } from 'react-native';
import { CircularProgressBase } from 'react-native-circular-progress-indicator';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

import { FADE_MS, TONES, usePalette, type Tone } from '@/theme';

import { DIAMETER, STROKE } from '../ScoreRing.styles';

// On every render the ring's library makes a call that Reanimated 4 warns of, though it still works.
if (__DEV__) LogBox.ignoreLogs(['createAnimatedPropAdapter']);
else configureReanimatedLogger({ level: ReanimatedLogLevel.error });

export function ScoreRingArc({ percent, tone }: { percent: number; tone: Tone }): ReactElement {
  const palette = usePalette();
  return (
    <CircularProgressBase
      value={percent}
      initialValue={percent}
      duration={FADE_MS}
      radius={DIAMETER / 2}
      activeStrokeWidth={STROKE}
      inActiveStrokeWidth={STROKE}
      activeStrokeColor={percent > 0 ? palette[TONES[tone]] : palette.hairline}
      inActiveStrokeColor={palette.hairline}
    />
  );
}
