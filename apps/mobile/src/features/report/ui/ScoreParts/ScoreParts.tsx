import {
  SCORE_PARTS,
  SCORE_WEIGHTS,
  scorePartsOf,
  type ScoreInputs,
  type ScorePart,
} from '@smart-mattress/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat, useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { ProgressBar } from '@/ui/ProgressBar';
import { SectionHeader } from '@/ui/SectionHeader';
import { Tappable } from '@/ui/Tappable';

import { ScorePartsSheet } from './-Sheet';
import { styles } from './ScoreParts.styles';

export function ScoreParts({ night, score }: { night: ScoreInputs; score: number }): ReactElement {
  const format = useFormat();
  const { t } = useTranslation();
  // `part` is kept after closing, so that the sheet keeps its text while it fades out.
  const [sheet, setSheet] = useState<{ part: ScorePart; isOpen: boolean } | null>(null);
  const parts = scorePartsOf(night);
  return (
    <Card>
      <SectionHeader title={t('report.score.title', { score })} inCard />
      {SCORE_PARTS.map((part) => (
        <Tappable key={part} onPress={() => setSheet({ part, isOpen: true })} style={styles.part}>
          <View style={styles.row}>
            <AppText style={styles.name}>{t(`report.score.${part}.name`)}</AppText>
            <AppText variant="note" tone="soft">
              {t('report.score.share', {
                value: format.number(parts[part], 1),
                most: SCORE_WEIGHTS[part],
              })}
            </AppText>
            <Icon name="chevron-right" size={18} tone="soft" />
          </View>
          <ProgressBar value={parts[part] / SCORE_WEIGHTS[part]} />
        </Tappable>
      ))}
      {sheet && (
        <ScorePartsSheet
          {...sheet}
          night={night}
          score={score}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        />
      )}
    </Card>
  );
}
