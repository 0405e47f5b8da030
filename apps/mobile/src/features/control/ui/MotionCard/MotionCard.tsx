import type { DeviceState } from '@smart-mattress/contract';
import { MAX_INTENSITY, MOTION_PROGRAMS } from '@smart-mattress/domain';
import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ChipTabs } from '@/ui/ChipTabs';
import { LevelSlider } from '@/ui/LevelSlider';

import { useCommand } from '../../lib/useCommand';
import { FunctionStatus } from '../FunctionStatus';

const PROGRAMS = MOTION_PROGRAMS.filter((program) => program !== 'none');

interface IMotionCardProps {
  state: DeviceState;
  disabled: boolean;
}

export function MotionCard({ state, disabled }: IMotionCardProps): ReactElement {
  const { t } = useTranslation();
  const motion = useCommand('setMotion');
  const stop = useCommand('stop');
  const { motionProgram, intensity } = state;
  const isMoving = motionProgram !== 'none';
  const isPending = motion.isPending || stop.isPending;
  const program = motion.pendingPayload?.program ?? motionProgram;
  // Only `stop` overtakes a pending start, and it would also end an alarm that is under way.
  const hasAlarm = state.ringing || state.snoozedUntil !== null || state.alarm !== null;
  const canStop = program !== 'none' && !stop.isPending && !(motion.isPending && hasAlarm);

  return (
    <Card>
      <FunctionStatus
        name={t('control.motion')}
        status={
          isMoving
            ? t('control.moving', { program: t(`control.programs.${motionProgram}`), intensity })
            : t('control.still')
        }
        endsAt={state.motionEndsAt}
        isPending={isPending}
      />
      <ChipTabs
        kind="choice"
        label={t('control.program')}
        options={PROGRAMS.map((value) => ({ value, label: t(`control.programs.${value}`) }))}
        value={program}
        onChange={(chosen) => motion.send({ program: chosen, intensity })}
        disabled={disabled || isPending}
      />
      <LevelSlider
        label={t('control.intensity')}
        value={motion.pendingPayload?.intensity ?? intensity}
        max={MAX_INTENSITY}
        onChange={(chosen) => motion.send({ program: motionProgram, intensity: chosen })}
        disabled={disabled || isPending}
      />
      <Button
        label={t('control.stopMotion')}
        variant="outline"
        icon="stop-circle"
        disabled={disabled || !canStop}
        onPress={() => (motion.isPending ? stop.send({}) : motion.send({ program: 'none' }))}
      />
    </Card>
  );
}
