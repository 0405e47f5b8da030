import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { useTranslation } from '@/copy';
import { MattressTimeNote } from '@/features/common/ui/MattressTimeNote';
import { useMattress } from '@/hooks/useMattress';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';

import { forgetRingingScreenRequest } from '../../lib/ringingScreenStore';
import { useAlarmState } from '../../lib/useAlarmState';
import { useAlarmStatus } from '../../lib/useAlarmStatus';
import { useCommand } from '../../lib/useCommand';
import { useIsRingingScreenShown } from '../../lib/useIsRingingScreenShown';
import { styles } from './AlarmCard.styles';

/** It stands above the page, so with large text or a phone on its side it scrolls by itself. */
const MOST_OF_SCREEN = 0.6;

interface IAlarmCardProps {
  /** For a card inside a page, which has gutters of its own. */
  inPage?: boolean;
}

/** Keeps an alarm that is under way in view whenever the ringing screen does not. */
export function AlarmCard({ inPage = false }: IAlarmCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { online } = useMattress();
  const { send, isPending } = useCommand('stop', forgetRingingScreenRequest);
  const state = useAlarmState();
  const statusOf = useAlarmStatus();
  const isCovered = useIsRingingScreenShown();
  const isFocused = useIsFocused();
  const { height } = useWindowDimensions();
  if (state === null || isCovered || !isFocused) return null;

  return (
    <ScrollView
      style={[styles.frame, !inPage && styles.inHeader, { maxHeight: height * MOST_OF_SCREEN }]}
    >
      <Card variant="wash">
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
    </ScrollView>
  );
}
