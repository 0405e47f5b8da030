import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { Awaiting } from '@/features/common/ui/Awaiting';

import { useScheduleList } from '../../lib/useScheduleList';

/** Stands in for anything that needs the list, until that has been read once. */
export function UnreadList({ height }: { height: number }): ReactElement {
  const { t } = useTranslation();
  return <Awaiting query={useScheduleList()} title={t('schedules.unavailable')} height={height} />;
}
