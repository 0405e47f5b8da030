import { MIN_SCORED_MIN, POINTS_THRESHOLD } from '@smart-mattress/domain';
import type { Earning, LocalDate } from '@smart-mattress/domain';
import type { ReactElement } from 'react';

import { useFormat, useTranslation } from '@/copy';
import { useNightIndex } from '@/hooks/useNightIndex';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { SectionHeader } from '@/ui/SectionHeader';

interface IEarningRuleProps {
  /** Newest first. */
  recent: readonly Earning[];
  lastNight: LocalDate;
}

export function EarningRule({ recent, lastNight }: IEarningRuleProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const example = recent.find(({ nightOf }) => nightOf <= lastNight) ?? recent[0];
  const isLastNight = example?.nightOf === lastNight;
  const unscored = useNightIndex().data?.latest.find(
    ({ nightOf, score }) => nightOf === lastNight && score === null,
  );
  const threshold = POINTS_THRESHOLD;
  return (
    <Card variant="wash">
      <SectionHeader inCard title={t('savings.rule.title')} />
      <AppText>{t('savings.rule.text', { threshold })}</AppText>
      {example && (
        <AppText variant="sentenceStrong">
          {t(example.points > 0 ? 'savings.rule.worked' : 'savings.rule.workedZero', {
            night: isLastNight ? t('savings.rule.lastNight') : format.night(example.nightOf),
            score: example.score,
            points: example.points,
            threshold,
          })}
        </AppText>
      )}
      {unscored && !isLastNight && (
        <AppText variant="sentenceStrong">
          {t('savings.rule.tooShort', { duration: format.duration(unscored.inBedMin) })}
        </AppText>
      )}
      <AppText variant="note" tone="soft">
        {t('savings.rule.smallPrint', { minutes: MIN_SCORED_MIN })}
      </AppText>
    </Card>
  );
}
