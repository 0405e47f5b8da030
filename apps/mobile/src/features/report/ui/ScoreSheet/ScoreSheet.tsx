import { BAND_FLOORS, SCORE_PARTS, SCORE_WEIGHTS, scorePartsOf } from '@smart-mattress/domain';
import type { Band, SleepTotals } from '@smart-mattress/domain';
import type { ReactElement } from 'react';

import { useFormat, useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';
import { BottomSheet } from '@/ui/BottomSheet';
import { Divider } from '@/ui/Divider';

import { ScorePart } from '../ScorePart';

/** A part that lost less than this is not worth pointing at. */
const NOTABLE_LOSS = 6;

interface IScoreSheetProps {
  session: SleepTotals & { score: number };
  /** Null for a nap, which gets no word. */
  band: Band | null;
  onClose: () => void;
}

export function ScoreSheet({ session, band, onClose }: IScoreSheetProps): ReactElement {
  const format = useFormat();
  const { t } = useTranslation();
  const { score, asleepMin, missingMin, inBedMin } = session;
  const parts = scorePartsOf(session);
  // 92.497 must not read as 92.50 beside a score of 92.
  const sum = Math.min(parts.efficiency + parts.deepShare + parts.latency, score + 0.49);

  function mainLoss(): string {
    if (asleepMin === 0) return t('report.score.noSleep');
    const missed = (SCORE_WEIGHTS.efficiency * missingMin) / inBedMin;
    const losses = [
      { cause: 'missed', loss: missed },
      { cause: 'efficiency', loss: SCORE_WEIGHTS.efficiency - parts.efficiency - missed },
      { cause: 'deepShare', loss: SCORE_WEIGHTS.deepShare - parts.deepShare },
      { cause: 'latency', loss: SCORE_WEIGHTS.latency - parts.latency },
    ] as const;
    const { cause, loss } = [...losses].sort((a, b) => b.loss - a.loss)[0]!;
    return t(`report.score.losses.${loss < NOTABLE_LOSS ? 'none' : cause}`);
  }

  return (
    <BottomSheet title={t('report.score.title', { score })} onClose={onClose}>
      <AppText variant="sentenceStrong">{mainLoss()}</AppText>
      <AppText>{t(band === 'short' ? 'report.score.aboutShort' : 'report.score.about')}</AppText>
      <Divider />
      {SCORE_PARTS.map((part) => (
        <ScorePart key={part} part={part} session={session} />
      ))}
      <Divider />
      <AppText>{t('report.score.total', { sum: format.number(sum, 2), score })}</AppText>
      <AppText variant="note" tone="soft">
        {t('report.score.bands', BAND_FLOORS)}
      </AppText>
    </BottomSheet>
  );
}
