import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { useMissingEpochs } from '@/hooks/useNights';
import type { CachedSessions } from '@/store/nightIndex';
import { Notice } from '@/ui/Notice';
import { Skeleton } from '@/ui/Skeleton';

const GRAPHS_HEIGHT = 304;

/** Fetches the epochs that `cached` lacks, and stands in for a graph until they are there. */
export function MissingGraphs({ cached }: { cached: CachedSessions }): ReactElement {
  const { t } = useTranslation();
  const { failureCount, isFetching } = useMissingEpochs(cached);
  if (failureCount > 0) return <Notice message={t('report.graph.needsConnection')} />;
  if (isFetching) return <Skeleton height={GRAPHS_HEIGHT} />;
  return <Notice message={t('report.graph.notSaved')} />;
}
