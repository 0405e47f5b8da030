import { SECOND_MS, STRENGTH_TRIAL_MS } from '@smart-mattress/domain';
import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { useMattress } from '@/hooks/useMattress';
import { Button } from '@/ui/Button';

import { useCommand } from '../../lib/useCommand';
import { useDisabledReason } from '../../lib/useDisabledReason';

interface ITryStrengthButtonProps {
  /** The alarm strength, 1 to 3. */
  level: number;
}

/** Draws nothing while the mattress is out of reach, or when its firmware cannot try a strength. */
export function TryStrengthButton({ level }: ITryStrengthButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { trialStrength } = useMattress();
  const disabledReason = useDisabledReason();
  const { send, isPending } = useCommand('tryStrength');
  if (trialStrength === null || disabledReason !== null) return null;
  const seconds = STRENGTH_TRIAL_MS / SECOND_MS;
  return (
    <Button
      label={trialStrength === level ? t('control.trying') : t('control.tryStrength', { seconds })}
      variant="quiet"
      icon="activity"
      busy={isPending}
      onPress={() => send({ level })}
    />
  );
}
