import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { useErrorText } from '@/hooks/useErrorText';
import { Notice } from '@/ui/Notice';
import { Skeleton } from '@/ui/Skeleton';

interface IAwaitingProps {
  query: { error: Error | null; refetch: () => unknown };
  /** Says what could not be read. */
  title?: string;
  /** Of the skeleton. */
  height: number;
}

/** Stands in for data that has not been read: a skeleton, or the reason and a way to retry. */
export function Awaiting({ query, title, height }: IAwaitingProps): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  if (!query.error) return <Skeleton height={height} />;
  return (
    <Notice
      tone="problem"
      title={title}
      message={errorText(query.error)}
      action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
    />
  );
}
