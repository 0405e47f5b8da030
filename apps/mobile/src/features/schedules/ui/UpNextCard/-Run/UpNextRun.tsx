import type { Occurrence, TimeOfDay } from '@smart-mattress/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat, useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';
import type { IAction } from '@/ui/Button';

import type { RunState } from '../../../lib/runStateOf';
import { useScheduleWords } from '../../../lib/useScheduleWords';
import { RunRow } from '../../RunRow';
import { SyncBadge } from '../../SyncBadge';
import { styles } from '../UpNextCard.styles';

interface IUpNextRunProps {
  run: Occurrence;
  state: RunState | 'warming';
  /** Its schedule's time, which a moved run has left. */
  usualTime: TimeOfDay;
  isLarge: boolean;
  action: IAction;
  onPress: () => void;
}

export function UpNextRun(props: IUpNextRunProps): ReactElement {
  const { run, state, usualTime, isLarge, action, onPress } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const words = useScheduleWords();
  return (
    <RunRow isLarge={isLarge} actions={[action]} onPress={onPress}>
      <AppText variant="note" tone="soft">
        {format.list(
          run.type === 'alarm'
            ? (run.label ?? t('schedules.next.alarm'))
            : t('schedules.next.heater'),
          words.day(run.at),
        )}
      </AppText>
      <View style={!isLarge && styles.timeAndState}>
        <AppText variant={isLarge ? 'display' : 'figure'}>{words.time(run.at)}</AppText>
        <SyncBadge state={state} />
      </View>
      {run.isMoved && (
        <AppText variant="note" tone="soft">
          {t('schedules.once.movedFrom', { time: usualTime })}
        </AppText>
      )}
    </RunRow>
  );
}
