import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { useErrorText } from '@/hooks/useErrorText';
import { Notice } from '@/ui/Notice';
import { Skeleton } from '@/ui/Skeleton';

interface IAwaitingNightsProps {
  query: { error: Error | null; refetch: () => unknown };
  /** Of the skeleton. */
  height: number;
}

/** Stands in for nights that have not been read: a skeleton, or the reason and a way to retry. */
export function AwaitingNights({ query, height }: IAwaitingNightsProps): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  if (!query.error) return <Skeleton height={height} />;
  return (
    <Notice
      tone="caution"
      title={t('report.unavailable')}
      message={errorText(query.error)}
      action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
    />
  );
}
