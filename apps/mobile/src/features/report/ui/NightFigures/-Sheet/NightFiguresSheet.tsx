import { MIN_USUAL_NIGHTS, nightFiguresOf, placeInRange } from '@smart-mattress/domain';
import type { FullNight, NightAverages, RangedFigure } from '@smart-mattress/domain';
import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';
import { BottomSheet } from '@/ui/BottomSheet';
import { Card } from '@/ui/Card';

import { useReportWords } from '../../../lib/useReportWords';
import { ScorePart } from '../../ScorePart';

const SCORE_PART = { asleepMin: null, efficiency: 'efficiency', onsetMin: 'latency' } as const;

interface INightFiguresSheetProps {
  name: RangedFigure;
  night: FullNight;
  usual: NightAverages | null;
  onClose: () => void;
}

export function NightFiguresSheet({
  name,
  night,
  usual,
  onClose,
}: INightFiguresSheetProps): ReactElement {
  const words = useReportWords();
  const { t } = useTranslation();
  const value = nightFiguresOf(night)[name];
  const part = SCORE_PART[name];

  function verdict(): string {
    if (night.asleepMin === 0) return t('report.takeaway.noSleep');
    if (value === null) return t('report.explain.startMissed');
    const place = placeInRange(name, value);
    const mayBeEnough =
      name === 'asleepMin' &&
      place === 'below' &&
      placeInRange(name, value + night.missingMin) !== place;
    return t(`report.explain.${mayBeEnough ? 'partMissed' : place}`, {
      value: words.figure(name, value),
      range: words.range(name),
    });
  }

  return (
    <BottomSheet title={t(`report.figures.${name}`)} onClose={onClose}>
      <AppText variant="sentenceStrong">{verdict()}</AppText>
      <AppText>{t(`report.explain.${name}`)}</AppText>
      {usual?.[name] !== null && (
        <AppText>
          {usual
            ? t('report.explain.usual', {
                value: words.figure(name, usual[name]),
                nights: usual.nights,
              })
            : t('report.explain.usualLater', { nights: MIN_USUAL_NIGHTS })}
        </AppText>
      )}
      {part && (
        <Card>
          <AppText variant="noteStrong" tone="soft">
            {t('report.explain.inScore')}
          </AppText>
          <ScorePart part={part} session={night.main} />
        </Card>
      )}
      <AppText variant="note" tone="soft">
        {t('report.explain.source')}
      </AppText>
    </BottomSheet>
  );
}
