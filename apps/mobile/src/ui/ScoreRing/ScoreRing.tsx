import { useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/copy';

import { AppText } from '../AppText';
import { Arc } from '../Lively';
import { DIAMETER, styles } from './ScoreRing.styles';

/** `score` is null for a night that was not scored. The figure does not wait for the arc. */
export function ScoreRing({ score }: { score: number | null }): ReactElement {
  const { t } = useTranslation();
  const arc = useDeferredValue<number | null>(score ?? 0, null);
  return (
    <View
      accessible
      role="img"
      aria-label={score === null ? t('common.noScore') : t('common.score', { score })}
      style={styles.ring}
    >
      {arc !== null && <Arc percent={arc} diameter={DIAMETER} />}
      {/* Not the ring's child: it centres those with a style that React Native has removed. */}
      <View style={styles.centre}>
        <AppText
          variant="headline"
          tone={score === null ? 'soft' : 'ink'}
          allowFontScaling={false}
          style={styles.figure}
        >
          {score ?? '–'}
        </AppText>
      </View>
    </View>
  );
}
