import { DEFAULT_SNOOZE_MIN } from '@smart-mattress/domain';
import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { useTranslation } from '@/copy';
import { MattressTimeNote } from '@/features/common/ui/MattressTimeNote';
import { useMattress } from '@/hooks/useMattress';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';

import { useAlarmState } from '../../lib/useAlarmState';
import { useCommand } from '../../lib/useCommand';
import { useMattressTime } from '../../lib/useMattressTime';
import { styles } from './RingingCard.styles';

/** The card is pinned above the page. With large text or in landscape it scrolls within this. */
const MAX_SCREEN_SHARE = 0.6;

/** Shows while an alarm rings or is snoozed. */
export function RingingCard(): ReactElement | null {
  const { t } = useTranslation();
  const { snoozedUntil } = useMattress();
  const { send, pendingPayload, isPending } = useCommand('stop');
  const alarm = useAlarmState();
  const timeOf = useMattressTime();
  const isFocused = useIsFocused();
  const { height } = useWindowDimensions();
  if (alarm === null || !isFocused) return null;

  const isSnoozing = pendingPayload?.snoozeMin !== undefined;
  return (
    <ScrollView style={[styles.frame, { maxHeight: height * MAX_SCREEN_SHARE }]}>
      <Card variant="wash">
        <AppText variant="figure" role="alert">
          {alarm === 'ringing'
            ? t('control.ringing')
            : t('control.snoozed', { time: timeOf(snoozedUntil!) })}
        </AppText>
        <Button
          label={t('control.stopAlarm')}
          busy={isPending && !isSnoozing}
          disabled={isPending}
          onPress={() => send({})}
        />
        {alarm === 'snoozed' && <MattressTimeNote />}
        {alarm === 'ringing' && (
          <Button
            label={t('control.snooze', { minutes: DEFAULT_SNOOZE_MIN })}
            variant="outline"
            busy={isSnoozing}
            disabled={isPending}
            onPress={() => send({ snoozeMin: DEFAULT_SNOOZE_MIN })}
          />
        )}
      </Card>
    </ScrollView>
  );
}
