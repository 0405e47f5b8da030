import { toWallTime } from '@smart-mattress/domain';
import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { useMattress } from '@/hooks/useMattress';
import { useNow } from '@/hooks/useNow';
import { phoneTimeZone } from '@/platform/phoneTimeZone';
import { AppText } from '@/ui/AppText';

/** Shows only while the phone is in another zone than the mattress. */
export function MattressTimeNote(): ReactElement | null {
  const { t } = useTranslation();
  const { timeZone: zone, utcOffsets } = useMattress();
  const now = useNow();
  if (phoneTimeZone() === zone) return null;
  return (
    <AppText variant="note" tone="soft">
      {t('common.mattressTime', { zone, time: toWallTime(utcOffsets, now).time })}
    </AppText>
  );
}
