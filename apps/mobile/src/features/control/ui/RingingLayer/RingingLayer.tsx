import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { FullScreenCover } from '@/ui/FullScreenCover';

import { hideRingingScreen } from '../../lib/ringingScreenStore';
import { useAlarmState } from '../../lib/useAlarmState';
import { useIsRingingScreenShown } from '../../lib/useIsRingingScreenShown';
import { RingingScreen } from '../RingingScreen';

/** Mounted once, beside the routes. What is open underneath keeps its state. */
export function RingingLayer(): ReactElement | null {
  const { t } = useTranslation();
  const state = useAlarmState();
  const isShown = useIsRingingScreenShown();
  if (state === null || !isShown) return null;
  return (
    <FullScreenCover label={t('control.alarm.title')} onClose={hideRingingScreen}>
      <RingingScreen state={state} />
    </FullScreenCover>
  );
}
