import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { Awaiting } from '@/features/common/ui/Awaiting';

import { useScheduleList } from '../../lib/useScheduleList';

/** A skeleton, or the error with a retry, until the schedules have loaded. */
export function SchedulesPlaceholder({ height }: { height: number }): ReactElement {
  const { t } = useTranslation();
  return <Awaiting query={useScheduleList()} title={t('schedules.unavailable')} height={height} />;
}
