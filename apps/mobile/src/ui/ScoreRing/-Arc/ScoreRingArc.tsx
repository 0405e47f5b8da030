import type { ReactElement } from 'react';
import { LogBox } from 'react-native';
import { CircularProgressBase } from 'react-native-circular-progress-indicator';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

import { FADE_MS, usePalette } from '@/theme';

import { DIAMETER, STROKE } from '../ScoreRing.const';

// On every render the ring's library makes a call that Reanimated 4 warns of, though it still works.
if (__DEV__) LogBox.ignoreLogs(['createAnimatedPropAdapter']);
else configureReanimatedLogger({ level: ReanimatedLogLevel.error });

export function ScoreRingArc({ score }: { score: number }): ReactElement {
  const { accent, hairline } = usePalette();
  return (
    <CircularProgressBase
      value={score}
      initialValue={score}
      duration={FADE_MS}
      radius={DIAMETER / 2}
      activeStrokeWidth={STROKE}
      inActiveStrokeWidth={STROKE}
      activeStrokeColor={score > 0 ? accent : hairline}
      inActiveStrokeColor={hairline}
    />
  );
}
