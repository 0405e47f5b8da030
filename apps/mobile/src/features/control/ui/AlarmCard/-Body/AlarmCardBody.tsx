import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { MattressTimeNote } from '@/features/common/ui/MattressTimeNote';
import { useMattress } from '@/hooks/useMattress';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';

import type { AlarmState } from '../../../lib/alarmStateOf';
import { forgetRingingScreenRequest } from '../../../lib/ringingScreenStore';
import { useAlarmStatus } from '../../../lib/useAlarmStatus';
import { useCommand } from '../../../lib/useCommand';
import { useIsRingingScreenShown } from '../../../lib/useIsRingingScreenShown';
import { styles } from './AlarmCardBody.styles';

interface IAlarmCardBodyProps {
  state: AlarmState;
  inPage: boolean;
}

export function AlarmCardBody({ state, inPage }: IAlarmCardBodyProps): ReactElement | null {
  const { t } = useTranslation();
  const { online } = useMattress();
  const { send, isPending } = useCommand('stop', forgetRingingScreenRequest);
  const statusOf = useAlarmStatus();
  const isCovered = useIsRingingScreenShown();
  const isFocused = useIsFocused();
  if (isCovered || !isFocused) return null;

  return (
    <Card variant="wash" style={!inPage && styles.inHeader}>
      <AppText variant="figure" role="status" aria-live="polite">
        {statusOf(state)}
      </AppText>
      {online ? (
        <Button
          label={t('control.alarm.stop')}
          variant="outline"
          busy={isPending}
          onPress={() => send({})}
        />
      ) : (
        <AppText variant="note">{t('control.alarm.offline')}</AppText>
      )}
      <MattressTimeNote />
    </Card>
  );
}
