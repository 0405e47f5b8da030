import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { MattressTimeNote } from '@/features/common/ui/MattressTimeNote';
import { useMattress } from '@/hooks/useMattress';
import { useNow } from '@/hooks/useNow';
import { Notice } from '@/ui/Notice';
import { Page } from '@/ui/Page';

import { useDisabledReason } from '../../lib/useDisabledReason';
import { withoutEnded } from '../../lib/withoutEnded';
import { HeaterCard } from '../HeaterCard';
import { MotionCard } from '../MotionCard';

export function ControlScreen(): ReactElement {
  const { t } = useTranslation();
  const device = withoutEnded(useMattress(), useNow());
  const reason = useDisabledReason();
  return (
    <Page>
      {reason && <Notice tone="caution" message={t(`control.blocked.${reason}`)} />}

      <MotionCard state={device} disabled={reason !== null} />
      <HeaterCard state={device} disabled={reason !== null} />
      {(device.motionEndsAt ?? device.heatEndsAt) !== null && <MattressTimeNote />}
    </Page>
  );
}
