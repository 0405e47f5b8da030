import {
  hasProvisionalPoints,
  isByDay,
  morningAfter,
  nightBandOf,
  stageRunsOf,
  STAGES,
  toWallTime,
  type LocalDate,
} from '@smart-mattress/domain';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { useFormat, useTranslation } from '@/copy';
import { openReport } from '@/features/common/lib/nightLinks';
import { BandLabel } from '@/features/common/ui/BandLabel';
import { useNightWeek } from '@/hooks/useNights';
import { useNow } from '@/hooks/useNow';
import type { RatedNight } from '@/storage/nightReader';
import { BAND_TONES, useIsLargeText } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Card, useCardWidth } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { ScoreRing } from '@/ui/ScoreRing';

import { periodOf } from '../../../lib/periods';
import { useReportWords } from '../../../lib/useReportWords';
import { DatedNote } from '../../DatedNote';
import { StageLanes } from '../../StageLanes';
import { styles } from './LastNightBlockCard.styles';

const LANE_HEIGHT = 12;

interface ILastNightBlockCardProps {
  /** Last night, or the newest before it. It has a main session. */
  night: RatedNight;
  /** The main session's. Undefined while its epochs are not on the phone. */
  stages: string | undefined;
  lastNight: LocalDate;
  isBrief: boolean;
  /** Goes at the foot of the brief card. */
  children: ReactNode;
}

export function LastNightBlockCard({
  night,
  stages,
  lastNight,
  isBrief,
  children,
}: ILastNightBlockCardProps): ReactElement {
  const format = useFormat();
  const words = useReportWords();
  const { t } = useTranslation();
  const { width, onLayout } = useCardWidth();
  const isStacked = useIsLargeText();
  const isProvisional = hasProvisionalPoints(night, useNow());
  // Reads the report's first week ahead, so that the report opens without a skeleton.
  useNightWeek(periodOf('week', lastNight, lastNight).from);

  const { nightOf, scored, asleepMin } = night;
  const main = night.main!;
  const band = nightBandOf(night);
  const isLastNight = nightOf === lastNight;
  const { date: bedDate } = toWallTime(main.utcOffsets, Date.parse(main.inBedAt));
  const title = isByDay(main)
    ? format.list(words.kind(main), words.dates(bedDate, bedDate, lastNight))
    : format.list(
        isLastNight && t('report.lastNight'),
        words.dates(nightOf, morningAfter(nightOf), lastNight),
      );
  const asleep = t('report.asleep', { duration: format.duration(asleepMin) });
  const points = words.points(scored && scored.points, isProvisional);
  const corrected = night.isCorrected && t('report.correction.mark');
  const open = (): void => openReport(nightOf);

  if (isBrief) {
    return (
      <Card onPress={open}>
        <View style={styles.row}>
          <View style={styles.words}>
            <DatedNote text={format.list(title, corrected)} />
            <AppText variant="section">{asleep}</AppText>
            <AppText variant="note" tone="soft">
              {format.list(scored && t('report.scoreOf', { score: scored.score }), points)}
            </AppText>
          </View>
          <Icon name="chevron-right" size={18} tone="soft" />
        </View>
        {children}
      </Card>
    );
  }

  const parts = [...night.sleeps, ...night.naps];
  const total = format.list(t('report.total'), format.duration(asleepMin));
  const notes = [
    !isLastNight && (parts.length > 1 ? total : asleep),
    ...(parts.length > 1 ? parts : []).map((part) =>
      format.list(
        words.kind(part),
        format.duration(part.asleepMin),
        part.id !== main.id && words.when(part),
      ),
    ),
    format.list(corrected, main.simulated && t('report.simulated')),
  ].flatMap((note) => note || []);

  return (
    <Card onPress={open}>
      <View style={isStacked ? styles.stack : styles.row}>
        <ScoreRing score={scored && scored.score} tone={band ? BAND_TONES[band] : 'soft'} />
        <View style={[styles.summary, !isStacked && styles.words]}>
          <DatedNote text={title} />
          <AppText variant="section">{words.span(main)}</AppText>
          {band && <BandLabel band={band} />}
          <AppText variant="sentenceStrong" tone={scored?.points ? 'accent' : 'soft'}>
            {points}
          </AppText>
        </View>
      </View>
      {stages !== undefined && (
        <View aria-hidden onLayout={onLayout}>
          <Svg width={width} height={STAGES.length * LANE_HEIGHT}>
            <StageLanes
              runs={stageRunsOf(stages)}
              width={width}
              top={0}
              laneHeight={LANE_HEIGHT}
              barHeight={9}
            />
          </Svg>
        </View>
      )}
      {notes.length > 0 && (
        <View>
          {notes.map((note) => (
            <DatedNote key={note} text={note} />
          ))}
        </View>
      )}
    </Card>
  );
}
