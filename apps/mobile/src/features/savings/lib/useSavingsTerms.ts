import type { SavingsTerms } from '@smart-mattress/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSignedIn } from '@/hooks/useSignedIn';

export function useSavingsTerms(): UseQueryResult<SavingsTerms> {
  const { client } = useSignedIn();
  return useQuery({
    queryKey: ['savings', 'terms'],
    queryFn: ({ signal }) => client('GET /savings', { signal }),
  });
}
