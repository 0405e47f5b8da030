import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { useErrorText } from '@/hooks/useErrorText';
import { Notice } from '@/ui/Notice';
import { Skeleton } from '@/ui/Skeleton';

import { useScheduleList } from '../../lib/useScheduleList';

/** Stands in for anything that needs the list, until that has been read once. */
export function UnreadList({ height }: { height: number }): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { error, refetch } = useScheduleList();
  if (!error) return <Skeleton height={height} />;
  return (
    <Notice
      tone="problem"
      title={t('schedules.title')}
      message={errorText(error)}
      action={{ label: t('common.retry'), onPress: () => void refetch() }}
    />
  );
}
