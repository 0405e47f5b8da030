import { memo, type ReactElement } from 'react';
import { LogBox, View } from 'react-native';
import { CircularProgressBase } from 'react-native-circular-progress-indicator';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

import { useTranslation } from '@/copy';
import { FADE_MS, usePalette } from '@/theme';

import { AppText } from '../AppText';
import { styles } from './ScoreRing.styles';

// On every render the ring's library makes a call that Reanimated 4 warns of, though it still works.
if (__DEV__) LogBox.ignoreLogs(['createAnimatedPropAdapter']);
else configureReanimatedLogger({ level: ReanimatedLogLevel.error });

interface IScoreRingProps {
  /** 0 to 100, or null for a night that was not scored. */
  score: number | null;
  /** The outer diameter. */
  size?: number;
}

export const ScoreRing = memo(function ScoreRing({
  score,
  size = 92,
}: IScoreRingProps): ReactElement {
  const palette = usePalette();
  const { t } = useTranslation();
  const value = score ?? 0;
  const stroke = Math.round(size / 11);
  return (
    <View
      accessible
      role="img"
      aria-label={score === null ? t('common.noScore') : t('common.score', { score })}
      style={{ width: size, height: size }}
    >
      <CircularProgressBase
        value={value}
        initialValue={value}
        duration={FADE_MS}
        radius={size / 2}
        activeStrokeWidth={stroke}
        inActiveStrokeWidth={stroke}
        activeStrokeColor={value > 0 ? palette.accent : palette.hairline}
        inActiveStrokeColor={palette.hairline}
      />
      {/* Not the ring's child: it centres those with a style that React Native has removed. */}
      <View style={styles.centre}>
        <AppText
          variant="headline"
          tone={score === null ? 'soft' : 'ink'}
          allowFontScaling={false}
          style={{ fontSize: size / 3, lineHeight: size / 2 }}
        >
          {score ?? '–'}
        </AppText>
      </View>
    </View>
  );
});
