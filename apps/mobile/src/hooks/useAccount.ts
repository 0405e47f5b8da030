import type { Account } from '@smart-mattress/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { use } from 'react';

import { isUnsent } from '@/storage/outbox';
import { AccessContext } from '@/store/access';
import { accountEdits } from '@/store/accountEdits';
import { accountQuery } from '@/store/serverQueries';

import { useEdits } from './useOutbox';
import { useSignedIn } from './useSignedIn';

/** The account, with this phone's unsent edits laid over it. */
export function useAccount(): UseQueryResult<Account> {
  const { client } = useSignedIn();
  const unsent = useEdits(accountEdits).filter(isUnsent);
  return useQuery({
    ...accountQuery(client),
    select: (account) => unsent.reduce<Account>((sum, edit) => ({ ...sum, ...edit }), account),
  });
}

/** Whether the account's plan is known to be active. */
export function useIsMember(): boolean {
  return ['linked', 'unlinked'].includes(use(AccessContext));
}
