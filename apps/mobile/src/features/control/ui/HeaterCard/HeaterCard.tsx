import type { DeviceState } from '@smart-mattress/contract';
import { MAX_LEVEL } from '@smart-mattress/domain';
import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { Card } from '@/ui/Card';
import { LevelSlider } from '@/ui/LevelSlider';
import { Toggle } from '@/ui/Toggle';

import { useCommand } from '../../lib/useCommand';
import { FunctionStatus } from '../FunctionStatus';

interface IHeaterCardProps {
  state: DeviceState;
  disabled: boolean;
}

export function HeaterCard({ state, disabled }: IHeaterCardProps): ReactElement {
  const { t } = useTranslation();
  const { send, pendingPayload, isPending } = useCommand('setHeater');
  const { heaterOn, heaterLevel } = state;
  return (
    <Card>
      <FunctionStatus
        name={t('control.heater')}
        status={heaterOn ? t('control.heating', { level: heaterLevel }) : t('control.off')}
        endsAt={state.heatEndsAt}
        isPending={isPending}
      >
        <Toggle
          label={t('control.heater')}
          value={pendingPayload?.on ?? heaterOn}
          onChange={(on) => send({ on, level: heaterLevel })}
          disabled={disabled || isPending}
        />
      </FunctionStatus>
      <LevelSlider
        label={t('control.level')}
        value={pendingPayload?.level ?? heaterLevel}
        max={MAX_LEVEL}
        onChange={(level) => send({ on: heaterOn, level })}
        disabled={disabled || isPending}
      />
    </Card>
  );
}
