import type { PointsPage, SavingsTerms } from '@smart-mattress/contract';
import type { Tally } from '@smart-mattress/domain';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getPoints, getSavingsTerms } from '@/api/savings';
import { useMember } from '@/hooks/useMember';

import { POINTS_KEY, TALLY_KEY, TERMS_KEY } from './keys';

export function usePoints(): UseQueryResult<PointsPage> {
  const { client } = useMember();
  return useQuery({ queryKey: POINTS_KEY, queryFn: ({ signal }) => getPoints(client, signal) });
}

export function useSavingsTerms(): UseQueryResult<SavingsTerms> {
  const { client } = useMember();
  return useQuery({
    queryKey: TERMS_KEY,
    queryFn: ({ signal }) => getSavingsTerms(client, signal),
  });
}

/** Undefined until the phone has had every night once. */
export function useTally(): Tally | undefined {
  return useQuery<Tally>({ queryKey: TALLY_KEY, queryFn: skipToken }).data;
}
