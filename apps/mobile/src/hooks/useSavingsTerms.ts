import type { SavingsTerms } from '@smart-mattress/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { SAVINGS_TERMS_KEY } from '@/store/queryKeys';

import { useIsMember } from './useAccount';
import { useSignedIn } from './useSignedIn';

export function useSavingsTerms(): UseQueryResult<SavingsTerms> {
  const { client } = useSignedIn();
  return useQuery({
    queryKey: SAVINGS_TERMS_KEY,
    queryFn: ({ signal }) => client('GET /savings', { signal }),
    enabled: useIsMember(),
  });
}
