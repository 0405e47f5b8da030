import {
  FULL_DEEP_SHARE,
  QUICK_ONSET_MIN,
  SCORE_WEIGHTS,
  scorePartsOf,
  SLOW_ONSET_MIN,
  unboundedPartsOf,
  type ScoreInputs,
  type ScorePart,
} from '@smart-mattress/domain';
import type { ReactElement } from 'react';

import { useFormat, useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';
import { BottomSheet } from '@/ui/BottomSheet';
import { Card } from '@/ui/Card';

interface IScorePartsSheetProps {
  part: ScorePart;
  night: ScoreInputs;
  score: number;
  isOpen: boolean;
  onClose: () => void;
}

export function ScorePartsSheet({
  part,
  night,
  score,
  isOpen,
  onClose,
}: IScorePartsSheetProps): ReactElement {
  const format = useFormat();
  const { t } = useTranslation();
  const { inBedMin, asleepMin, deepMin, onsetMin } = night;
  const parts = scorePartsOf(night);
  const worked = unboundedPartsOf(night)[part];
  const most = SCORE_WEIGHTS[part];
  const rule = { most, full: FULL_DEEP_SHARE * 100, quick: QUICK_ONSET_MIN, slow: SLOW_ONSET_MIN };
  const figures = {
    ...rule,
    inBedMin,
    asleepMin,
    deepMin,
    onsetMin,
    value: format.number(worked, 1),
  };
  // 92.497 must not read as 92.50 beside a score of 92.
  const sum = Math.min(parts.efficiency + parts.deepShare + parts.latency, score + 0.49);

  return (
    <BottomSheet visible={isOpen} title={t(`report.score.${part}.name`)} onClose={onClose}>
      <AppText>{t(`report.score.${part}.rule`, rule)}</AppText>
      <Card variant="wash">
        <AppText variant="note" tone="soft">
          {t('report.score.thisNight')}
        </AppText>
        <AppText>
          {asleepMin === 0 ? t('report.score.noSleep') : t(`report.score.${part}.working`, figures)}
        </AppText>
        {worked > most && <AppText>{t('report.score.capped', { most })}</AppText>}
        {worked < 0 && <AppText>{t('report.score.floored')}</AppText>}
        <AppText variant="figure" tone="accent">
          {t('report.score.share', { value: format.number(parts[part], 1), most })}
        </AppText>
      </Card>
      <AppText tone="soft">
        {t('report.score.total', { sum: format.number(sum, 2), score })}
      </AppText>
    </BottomSheet>
  );
}
