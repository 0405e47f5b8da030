import type { Account, AccountPatch } from '@smart-mattress/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { getAccount, patchAccount } from '@/api/account';
import { ACCOUNT_KEY } from '@/store/queryKeys';
import { adopt } from '@/store/refresh';

import { useMember } from './useMember';

export function useAccount(): UseQueryResult<Account> {
  const { client } = useMember();
  return useQuery({ queryKey: ACCOUNT_KEY, queryFn: ({ signal }) => getAccount(client, signal) });
}

export function useAccountPatch(): UseMutationResult<Account, Error, AccountPatch> {
  const { client, queries } = useMember();
  return useMutation({
    mutationFn: (patch) => patchAccount(client, patch),
    onSuccess: (account) => adopt(queries, ACCOUNT_KEY, account),
  });
}
