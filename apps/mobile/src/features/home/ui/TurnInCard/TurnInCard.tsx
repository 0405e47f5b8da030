import { HOUR_MS, nextOfType } from '@smart-mattress/domain';
import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { useCommand } from '@/features/control/lib/useCommand';
import { useDisabledReason } from '@/features/control/lib/useDisabledReason';
import { useMattressTime } from '@/features/control/lib/useMattressTime';
import { usePlans } from '@/features/schedules/lib/usePlans';
import { useMattress } from '@/hooks/useMattress';
import { AppText } from '@/ui/AppText';
import { Button, type IAction } from '@/ui/Button';
import { Card } from '@/ui/Card';
import type { IconName } from '@/ui/Icon';

/** A warm-up that is this near will have the bed warm by itself. */
const NEAR_WARM_UP_MS = 4 * HOUR_MS;

interface ITurnInCardProps {
  isInBed: boolean;
}

/** The one action that fits: warmth for a bed that is empty and cold, and else the motion. */
export function TurnInCard({ isInBed }: ITurnInCardProps): ReactElement | null {
  const { t } = useTranslation();
  const timeOf = useMattressTime();
  const plans = usePlans();
  const heater = useCommand('setHeater');
  const motion = useCommand('setMotion');
  const { occupied, heaterOn, heaterLevel, heatEndsAt, motionProgram, intensity, motionEndsAt } =
    useMattress();
  if (useDisabledReason() !== null) return null;

  function describe(): string {
    if (motionProgram !== 'none') {
      const program = t(`control.programs.${motionProgram}`);
      return motionEndsAt
        ? t('home.turnIn.movingUntil', { program, time: timeOf(motionEndsAt) })
        : t('home.turnIn.moving', { program });
    }
    if (!heaterOn) return t(isInBed ? 'home.turnIn.settling' : 'home.turnIn.ready');
    return heatEndsAt
      ? t('home.turnIn.warmingUntil', { time: timeOf(heatEndsAt) })
      : t('home.turnIn.warming');
  }

  function chooseAction(): IAction & { icon: IconName } {
    if (motionProgram !== 'none') {
      return {
        icon: 'stop-circle',
        label: t('control.stopMotion'),
        onPress: () => motion.send({ program: 'none' }),
      };
    }
    const warmUp = plans && nextOfType(plans.held, 'heater', plans.now);
    const willBeWarm = heaterOn || (warmUp !== null && warmUp.at - plans!.now < NEAR_WARM_UP_MS);
    if (occupied === false && !willBeWarm) {
      return {
        icon: 'thermometer',
        label: t('home.turnIn.warm'),
        onPress: () => heater.send({ on: true, level: heaterLevel }),
      };
    }
    return {
      icon: 'play',
      label: t('home.turnIn.start'),
      onPress: () => motion.send({ program: 'onset', intensity }),
    };
  }

  return (
    <Card variant="wash">
      <AppText aria-live="polite">{describe()}</AppText>
      <Button {...chooseAction()} variant="outline" busy={heater.isPending || motion.isPending} />
    </Card>
  );
}
