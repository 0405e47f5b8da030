import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/copy';
import type { Tone } from '@/theme';

import { AppText } from '../AppText';
import { ScoreRingArc } from './-Arc';
import { styles } from './ScoreRing.styles';

interface IScoreRingProps {
  /** Null for a night that was not scored. */
  score: number | null;
  /** The arc's colour. */
  tone?: Tone;
}

export function ScoreRing({ score, tone = 'accent' }: IScoreRingProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={score === null ? t('common.noScore') : t('common.score', { score })}
      style={styles.ring}
    >
      <ScoreRingArc percent={score ?? 0} tone={tone} />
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
