import {
  FULL_DEEP_SHARE,
  QUICK_ONSET_MIN,
  SCORE_WEIGHTS,
  scorePartsOf,
  SLOW_ONSET_MIN,
  unboundedPartsOf,
} from '@smart-mattress/domain';
import type { ScoreInputs, ScorePart as Part } from '@smart-mattress/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat, useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';
import { ProgressBar } from '@/ui/ProgressBar';

import { styles } from './ScorePart.styles';

interface IScorePartProps {
  part: Part;
  session: ScoreInputs;
}

/** What one part adds to the score: its rule in words, and the arithmetic beneath. */
export function ScorePart({ part, session }: IScorePartProps): ReactElement {
  const format = useFormat();
  const { t } = useTranslation();
  const { inBedMin, asleepMin, deepMin, onsetMin } = session;
  const earned = scorePartsOf(session)[part];
  const worked = unboundedPartsOf(session)[part];
  const most = SCORE_WEIGHTS[part];
  const rule = { most, full: FULL_DEEP_SHARE * 100, quick: QUICK_ONSET_MIN, slow: SLOW_ONSET_MIN };
  const value = format.number(worked, 1);
  const working = t(`report.score.${part}.working`, {
    ...rule,
    inBedMin,
    asleepMin,
    deepMin,
    onsetMin,
    value,
  });
  return (
    <View style={styles.part}>
      <View style={styles.heading}>
        <AppText variant="sentenceStrong">{t(`report.score.${part}.name`)}</AppText>
        <AppText>{t('report.score.share', { value: format.number(earned, 1), most })}</AppText>
      </View>
      <ProgressBar value={earned / most} />
      <AppText variant="note">{t(`report.score.${part}.rule`, rule)}</AppText>
      {asleepMin > 0 && (
        <AppText variant="note" tone="soft">
          {worked === earned ? working : t('report.score.heldAt', { working, limit: earned })}
        </AppText>
      )}
    </View>
  );
}
