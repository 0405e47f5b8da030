import { DEFAULT_SNOOZE_MIN, toIso } from '@smart-mattress/domain';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFormat, useTranslation } from '@/copy';
import { MattressTimeNote } from '@/features/common/ui/MattressTimeNote';
import { useMattress } from '@/hooks/useMattress';
import { useNow } from '@/hooks/useNow';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

import type { AlarmState } from '../../lib/alarmStateOf';
import { forgetRingingScreenRequest, hideRingingScreen } from '../../lib/ringingScreenStore';
import { useAlarmStatus } from '../../lib/useAlarmStatus';
import { useCommand } from '../../lib/useCommand';
import { useMattressTime } from '../../lib/useMattressTime';
import { RingingScreenButton } from './-Button';
import { useStyles } from './RingingScreen.styles';

interface IRingingScreenProps {
  state: AlarmState;
}

export function RingingScreen({ state }: IRingingScreenProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const insets = useSafeAreaInsets();
  const { alarm, occupied } = useMattress();
  const { send, pendingPayload, isPending, failure } = useCommand(
    'stop',
    forgetRingingScreenRequest,
  );
  const timeOf = useMattressTime();
  const now = useNow();
  const status = useAlarmStatus()(state);
  const isSnoozing = pendingPayload?.snoozeMin !== undefined;
  const hide = { label: t('control.alarm.hide'), onPress: hideRingingScreen };

  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(status);
  }, [status]);

  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <View style={styles.column}>
        <ScrollView tabIndex={0} style={styles.scroll} contentContainerStyle={styles.words}>
          {alarm && (
            <AppText tone="soft" centered>
              {format.list(alarm.label, t('control.alarm.setFor', { time: timeOf(alarm.at) }))}
            </AppText>
          )}
          <AppText variant="clock">{timeOf(toIso(now))}</AppText>
          <AppText variant="figure" heading={1} centered>
            {status}
          </AppText>
          {alarm?.cause && (
            <AppText tone="soft" centered>
              {t(`control.alarm.causes.${alarm.cause}`)}
            </AppText>
          )}
          {occupied && (
            <AppText tone="soft" centered>
              {t('control.alarm.gettingUp')}
            </AppText>
          )}
          <MattressTimeNote />
        </ScrollView>
        {failure !== null && (
          <Notice tone="problem" message={failure} action={hide} style={styles.failure} />
        )}
        <RingingScreenButton
          kind="stop"
          label={t('control.alarm.stop')}
          busy={isPending && !isSnoozing}
          disabled={isPending}
          onPress={() => send({})}
        />
        <View style={styles.gap} />
        {state.phase === 'snoozed' ? (
          <Button variant="quiet" {...hide} />
        ) : (
          <RingingScreenButton
            kind="snooze"
            label={t('control.alarm.snooze', { minutes: DEFAULT_SNOOZE_MIN })}
            busy={isSnoozing}
            disabled={isPending}
            onPress={() => send({ snoozeMin: DEFAULT_SNOOZE_MIN })}
          />
        )}
      </View>
    </View>
  );
}
