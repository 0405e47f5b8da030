import type { Account } from '@smart-mattress/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { use } from 'react';

import { isUnsent } from '@/storage/outbox';
import { AccessContext } from '@/store/access';
import { accountEdits } from '@/store/accountEdits';
import { ACCOUNT_KEY } from '@/store/queryKeys';

import { useEdits } from './useOutbox';
import { useSignedIn } from './useSignedIn';

/** The account, with this phone's unsent edits laid over it. */
export function useAccount(): UseQueryResult<Account> {
  const { client } = useSignedIn();
  const unsent = useEdits(accountEdits).filter(isUnsent);
  return useQuery({
    queryKey: ACCOUNT_KEY,
    queryFn: ({ signal }) => client('GET /account', { signal }),
    select: (account) => unsent.reduce<Account>((sum, edit) => ({ ...sum, ...edit }), account),
  });
}

/** Whether the account's plan is known to be active. */
export function useIsMember(): boolean {
  return ['linked', 'unlinked'].includes(use(AccessContext));
}
