import type { SessionSummary } from '@smart-mattress/contract';
import {
  isShortSleep,
  SHORT_SLEEP_MIN,
  stageRunsOf,
  STAGES,
  type LocalDate,
} from '@smart-mattress/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { useFormat, useTranslation } from '@/copy';
import { openReport } from '@/features/common/lib/nightLinks';
import { useNightWeek } from '@/hooks/useNights';
import { useIsLargeText } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Card, useCardWidth } from '@/ui/Card';
import { ScoreRing } from '@/ui/ScoreRing';

import { periodOf } from '../../../lib/periods';
import { useReportWords } from '../../../lib/useReportWords';
import { StageLanes } from '../../StageLanes';
import { styles } from './LastNightBlockCard.styles';

const LANE_HEIGHT = 12;

interface ILastNightBlockCardProps {
  /** Last night's session, or the newest other one when last night has none. */
  session: SessionSummary;
  /** Undefined while its epochs are not on the phone. */
  stages: string | undefined;
  lastNight: LocalDate;
}

export function LastNightBlockCard({
  session,
  stages,
  lastNight,
}: ILastNightBlockCardProps): ReactElement {
  const format = useFormat();
  const words = useReportWords();
  const { t } = useTranslation();
  const { width, onLayout } = useCardWidth();
  const isStacked = useIsLargeText();
  // Reads the report's first week ahead, so that the report opens without a skeleton.
  useNightWeek(periodOf('week', lastNight, lastNight).from);
  const { nightOf, asleepMin, score, points } = session;
  const notes = [
    nightOf !== lastNight && t('report.asleep', { duration: format.duration(asleepMin) }),
    score !== null &&
      isShortSleep(session) &&
      t('report.underHours', { duration: format.duration(SHORT_SLEEP_MIN) }),
    session.simulated && t('report.simulated'),
  ].filter(Boolean);

  return (
    <Card onPress={() => openReport(nightOf)}>
      <View style={isStacked ? styles.stack : styles.row}>
        <ScoreRing score={score} />
        <View style={!isStacked && styles.words}>
          <AppText variant="note" tone="soft">
            {words.night(nightOf, lastNight)}
          </AppText>
          <AppText variant="section">{words.span(session)}</AppText>
          <AppText variant="sentenceStrong" tone={points ? 'accent' : 'soft'}>
            {words.points(points)}
          </AppText>
          {notes.length > 0 && (
            <AppText variant="note" tone="soft">
              {notes.join('\n')}
            </AppText>
          )}
        </View>
      </View>
      <View aria-hidden onLayout={onLayout}>
        <Svg width={width} height={STAGES.length * LANE_HEIGHT}>
          {stages && (
            <StageLanes
              runs={stageRunsOf(stages)}
              width={width}
              top={0}
              laneHeight={LANE_HEIGHT}
              barHeight={9}
            />
          )}
        </Svg>
      </View>
    </Card>
  );
}
