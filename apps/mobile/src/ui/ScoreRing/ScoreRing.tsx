import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { ScoreRingArc } from './-Arc';
import { styles } from './ScoreRing.styles';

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
      {arc !== null && <ScoreRingArc score={arc} />}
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
