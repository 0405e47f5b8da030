import type { PackedSession } from '@smart-mattress/contract';
import { EPOCHS_PER_MINUTE, stageRunsOf, STAGE_CODES, takeawayOf } from '@smart-mattress/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat, useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { Card, useCardWidth } from '@/ui/Card';

import { clockChangeOf, clockSpan } from '../../lib/nightClock';
import { NightGraphsDrawing } from './-Drawing';
import { NightGraphsScrubber } from './-Scrubber';

interface INightGraphsProps {
  session: PackedSession;
  /** Offered after a slow start, which the mattress cannot tell from reading in bed. */
  onTrim: (() => void) | undefined;
}

export function NightGraphs({ session, onTrim }: INightGraphsProps): ReactElement {
  const format = useFormat();
  const { t } = useTranslation();
  const { width, onLayout } = useCardWidth();
  const runs = stageRunsOf(session.stages);
  const { kind, start, end } = takeawayOf(session.stages);
  const duration = format.duration(Math.floor((end - start) / EPOCHS_PER_MINUTE));
  const clockChange = clockChangeOf(session);
  const missed =
    session.missingMin > 0 ? format.duration(session.missingMin) : t('report.graph.halfMinute');

  return (
    <Card>
      <AppText>
        {t(`report.takeaway.${kind}`, { duration, ...clockSpan(session, start, end) })}
      </AppText>
      <View onLayout={onLayout}>
        <NightGraphsScrubber session={session} runs={runs} width={width}>
          <NightGraphsDrawing session={session} runs={runs} width={width} />
        </NightGraphsScrubber>
      </View>
      {session.stages.includes(STAGE_CODES.missed) && (
        <AppText variant="note" tone="soft">
          {t('report.graph.gap', { duration: missed })}
        </AppText>
      )}
      {session.simulated && (
        <AppText variant="note" tone="soft">
          {t('report.simulated')}
        </AppText>
      )}
      {clockChange && (
        <AppText variant="note" tone="soft">
          {t('report.graph.clockChange', { from: clockChange.from, to: clockChange.to })}
        </AppText>
      )}
      {onTrim && kind === 'slowStart' && (
        <Button
          variant="quiet"
          icon="edit-2"
          label={t('report.correction.hint')}
          onPress={onTrim}
        />
      )}
    </Card>
  );
}
