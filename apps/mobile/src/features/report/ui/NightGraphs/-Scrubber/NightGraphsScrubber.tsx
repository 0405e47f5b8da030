import { EPOCHS_PER_MINUTE } from '@smart-mattress/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { useFormat, useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';
import { IconButton } from '@/ui/IconButton';
import { TouchLayer } from '@/ui/TouchLayer';

import { LABEL_WIDTH } from '../../../lib/chart';
import { clockAt } from '../../../lib/nightClock';
import { epochAtX } from '../../../lib/nightGeometry';
import { useReportWords } from '../../../lib/useReportWords';
import type { INightPlotProps } from '../NightGraphs.typings';
import { useStyles } from './NightGraphsScrubber.styles';

/** Holds the cursor. The drawing comes as `children`, so a moving finger does not render it again. */
export function NightGraphsScrubber({
  session,
  runs,
  width,
  children,
}: INightPlotProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const words = useReportWords();
  const { t } = useTranslation();
  const { id, digest, stages, movement } = session;
  const night = id + digest;
  const plot = width - LABEL_WIDTH;
  const [cursor, setCursor] = useState({ night, epoch: -1 });
  const epoch = cursor.night === night ? cursor.epoch : -1;

  const pointAt = (left: number): void =>
    setCursor({ night, epoch: epochAtX(left - LABEL_WIDTH, stages.length, plot) });

  function describeRun(index: number): string {
    const { stage, start, end } = runs[index]!;
    const minutes = Math.floor((end - start) / EPOCHS_PER_MINUTE);
    const length = minutes > 0 ? format.duration(minutes) : t('report.graph.halfMinute');
    return `${format.list(t(`report.graph.stages.${stage ?? 'missed'}`), length)}\n${words.span(session, start, end)}`;
  }

  function stepTo(index: number): void {
    const wrapped = (index + runs.length) % runs.length;
    setCursor({ night, epoch: runs[wrapped]!.start });
    AccessibilityInfo.announceForAccessibility(describeRun(wrapped));
  }

  const index = runs.findIndex(({ start, end }) => start <= epoch && epoch < end);
  const run = runs[index];
  const x = LABEL_WIDTH + ((epoch + 0.5) / stages.length) * plot;

  return (
    <>
      <View>
        {children}
        {run && (
          <>
            <View style={[styles.line, { left: x - 1 }]} />
            <View style={styles.flagRow}>
              <View style={{ flexGrow: x }} />
              <View style={styles.flag}>
                <AppText variant="noteStrong" tone="reversed" maxFontSizeMultiplier={1.2}>
                  {t(run.stage ? 'report.graph.moment' : 'report.graph.missedMoment', {
                    time: clockAt(session, epoch),
                    stage: t(`report.graph.stages.${run.stage ?? 'missed'}`),
                    movement: movement[epoch] ?? 0,
                  })}
                </AppText>
              </View>
              <View style={{ flexGrow: width - x }} />
            </View>
          </>
        )}
        <TouchLayer onPoint={pointAt} onDrag={pointAt} />
      </View>
      <View style={styles.steps}>
        <IconButton
          icon="chevron-left"
          tone="soft"
          label={t('report.graph.earlier')}
          onPress={() => stepTo(Math.max(0, index) - 1)}
        />
        <AppText
          role="status"
          variant="note"
          tone={run ? 'ink' : 'soft'}
          centered
          style={styles.reading}
        >
          {run ? describeRun(index) : t('report.graph.hint')}
        </AppText>
        <IconButton
          icon="chevron-right"
          tone="soft"
          label={t('report.graph.later')}
          onPress={() => stepTo(index + 1)}
        />
      </View>
    </>
  );
}
