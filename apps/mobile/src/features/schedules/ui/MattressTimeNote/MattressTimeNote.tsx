import { toWallTime } from '@smart-mattress/domain';
import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { phoneTimeZone } from '@/platform/phoneTimeZone';
import { AppText } from '@/ui/AppText';

import type { Plans } from '../../lib/usePlans';

/** Shows only while the phone is in another zone than the mattress. */
export function MattressTimeNote({ plans }: { plans: Plans }): ReactElement | null {
  const { t } = useTranslation();
  const { timeZone: zone, utcOffsets } = plans.mattress;
  if (phoneTimeZone() === zone) return null;
  return (
    <AppText variant="caption" tone="soft">
      {t('schedules.mattressTime', { zone, time: toWallTime(utcOffsets, plans.now).time })}
    </AppText>
  );
}
