import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/copy';

import { AppText } from '../AppText';
import { ScoreRingArc } from './-Arc';
import { DIAMETER, styles } from './ScoreRing.styles';

/** `score` is null for a night that was not scored. */
export function ScoreRing({ score }: { score: number | null }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={score === null ? t('common.noScore') : t('common.score', { score })}
      style={styles.ring}
    >
      <ScoreRingArc percent={score ?? 0} />
      {/* The ring's library centres its children with a style that React Native has removed. */}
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
