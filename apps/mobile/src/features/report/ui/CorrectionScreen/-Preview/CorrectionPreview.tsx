import type { SessionSummary } from '@smart-mattress/contract';
import {
  outOfBedAt,
  scoreSessions,
  sessionFiguresOf,
  toIso,
  toNight,
  totalsOf,
  type Night,
  type Recording,
} from '@smart-mattress/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';

import { useReportWords } from '../../../lib/useReportWords';
import { styles } from './CorrectionPreview.styles';

const LINES = ['asleepMin', 'onsetMin', 'score', 'points'] as const;

interface ICorrectionPreviewProps {
  night: Night<SessionSummary>;
  session: SessionSummary;
  kept: Recording;
}

/** What saving would change. The points are the night's, since another session may take them over. */
export function CorrectionPreview({ night, session, kept }: ICorrectionPreviewProps): ReactElement {
  const words = useReportWords();
  const { t } = useTranslation();
  const others = night.sessions.filter(({ id }) => id !== session.id);

  function describe(version: SessionSummary): Record<(typeof LINES)[number], string> {
    const sessions = scoreSessions([version, ...others]);
    const { asleepMin, onsetMin } = sessionFiguresOf(version);
    return {
      asleepMin: words.figure('asleepMin', asleepMin),
      onsetMin: words.figure('onsetMin', onsetMin),
      score: String(sessions[0]!.score ?? t('report.notScored')),
      points: String(toNight(night.nightOf, sessions).scored?.points ?? 0),
    };
  }

  const before = describe(session);
  const after = describe({
    ...session,
    ...totalsOf(kept.stages),
    inBedAt: toIso(kept.inBedAt),
    outOfBedAt: toIso(outOfBedAt(kept)),
  });

  return (
    <Card variant="wash">
      {LINES.map((line) => {
        const name = t(`report.figures.${line}`);
        const [was, now] = [before[line], after[line]];
        return (
          <View key={line} accessible style={styles.line}>
            <AppText>{name}</AppText>
            <AppText style={styles.change}>
              {was !== now && `${was} → `}
              <AppText variant="sentenceStrong">{now}</AppText>
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}
