import { DEFAULT_SNOOZE_MIN } from '@smart-mattress/domain';
import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { useMattress } from '@/hooks/useMattress';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';

import { useCommand } from '../../lib/useCommand';
import { useControlBlock } from '../../lib/useControlBlock';
import { useMattressTime } from '../../lib/useMattressTime';

/** Shows while an alarm rings or is snoozed, and the report of that is current. */
export function RingingCard(): ReactElement | null {
  const { t } = useTranslation();
  const { ringing, snoozedUntil } = useMattress();
  const { send, asked, isPending } = useCommand('stop');
  const block = useControlBlock();
  const timeOf = useMattressTime();
  if (block || (!ringing && snoozedUntil === null)) return null;

  const isSnoozing = asked?.snoozeMin !== undefined;
  return (
    <Card variant="wash">
      <AppText variant="figure" role="alert">
        {snoozedUntil === null
          ? t('control.ringing')
          : t('control.snoozed', { time: timeOf(snoozedUntil) })}
      </AppText>
      <Button
        label={t('control.stopAlarm')}
        busy={isPending && !isSnoozing}
        disabled={isPending}
        onPress={() => send({})}
      />
      {ringing && (
        <Button
          label={t('control.snooze', { minutes: DEFAULT_SNOOZE_MIN })}
          variant="outline"
          busy={isSnoozing}
          disabled={isPending}
          onPress={() => send({ snoozeMin: DEFAULT_SNOOZE_MIN })}
        />
      )}
    </Card>
  );
}
