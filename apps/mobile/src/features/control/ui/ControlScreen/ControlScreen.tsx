import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { MattressTimeNote } from '@/features/common/ui/MattressTimeNote';
import { useMattress } from '@/hooks/useMattress';
import { Notice } from '@/ui/Notice';
import { Page } from '@/ui/Page';

import { useControlBlock } from '../../lib/useControlBlock';
import { HeaterCard } from '../HeaterCard';
import { MotionCard } from '../MotionCard';

export function ControlScreen(): ReactElement {
  const { t } = useTranslation();
  const device = useMattress();
  const block = useControlBlock();
  return (
    <Page>
      {block && <Notice tone="caution" message={t(`control.blocked.${block}`)} />}

      <MotionCard state={device} disabled={block !== null} />
      <HeaterCard state={device} disabled={block !== null} />
      {(device.motionEndsAt ?? device.heatEndsAt) !== null && <MattressTimeNote />}
    </Page>
  );
}
