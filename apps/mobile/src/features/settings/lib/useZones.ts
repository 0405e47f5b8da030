import type { ListedZone } from '@smart-mattress/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useLocale } from '@/copy';
import { useSignedIn } from '@/hooks/useSignedIn';
import { LOCAL } from '@/store/queryKeys';

export function useZones(): UseQueryResult<{ zones: ListedZone[] }> {
  const { client } = useSignedIn();
  const locale = useLocale();
  return useQuery({
    queryKey: [LOCAL, 'zones', locale],
    queryFn: ({ signal }) => client('GET /time-zones', { query: { locale }, signal }),
  });
}
