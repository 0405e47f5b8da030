import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { useMattress } from '@/hooks/useMattress';
import { useNow } from '@/hooks/useNow';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';

import { useCommand } from '../../lib/useCommand';
import { withoutEnded } from '../../lib/withoutEnded';
import { FunctionStatus } from '../FunctionStatus';

/** For a lapsed member, who has no Control screen. It shows only while the heater is on. */
export function HeaterOffCard(): ReactElement | null {
  const { t } = useTranslation();
  const { heaterOn, heaterLevel, heatEndsAt } = withoutEnded(useMattress(), useNow());
  const { send, isPending } = useCommand('setHeater');
  if (!heaterOn) return null;
  return (
    <Card>
      <FunctionStatus
        name={t('control.heater')}
        status={t('control.heating', { level: heaterLevel })}
        endsAt={heatEndsAt}
        isPending={isPending}
      />
      <Button
        label={t('control.heaterOff')}
        variant="outline"
        disabled={isPending}
        onPress={() => send({ on: false })}
      />
    </Card>
  );
}
