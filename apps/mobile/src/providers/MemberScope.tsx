import type { Account, Device } from '@smart-mattress/contract';
import { QueryClient, QueryClientProvider, type QueryKey } from '@tanstack/react-query';
import { useSyncExternalStore, type ReactElement, type ReactNode } from 'react';

import { useNotificationCleanup } from '@/features/notifications/lib/useNotificationCleanup';
import { AccessContext, memberAccess } from '@/store/access';
import { MattressContext } from '@/store/MattressContext';
import { MemberContext } from '@/store/MemberContext';
import { ACCOUNT_KEY, DEVICE_KEY } from '@/store/queryKeys';
import { useSession } from '@/store/session';

import { LinkedWork } from './LinkedWork';
import { MemberWork } from './MemberWork';

const SIGNED_OUT_QUERIES = new QueryClient({
  defaultOptions: { mutations: { networkMode: 'always', gcTime: 0 } },
});

/** Unlike `useQuery`, this follows a change of client, which comes with each sign-in. */
function useQueryData<T>(queries: QueryClient, key: QueryKey): T | undefined {
  return useSyncExternalStore(
    (onChange) => queries.getQueryCache().subscribe(({ type }) => type === 'updated' && onChange()),
    () => queries.getQueryData<T>(key),
  );
}

/** The guards and the values behind them change in one render, so no screen outlives its data. */
export function MemberScope({ children }: { children: ReactNode }): ReactElement {
  const member = useSession((session) => session.member);
  const queries = member?.queries ?? SIGNED_OUT_QUERIES;
  const account = useQueryData<Account>(queries, ACCOUNT_KEY);
  const device = useQueryData<Device | null>(queries, DEVICE_KEY);
  const access = member ? memberAccess(account, device) : 'signedOut';
  useNotificationCleanup(access);

  return (
    <QueryClientProvider client={queries}>
      <MemberContext value={member}>
        <MattressContext value={device ?? null}>
          <AccessContext value={access}>
            {member && <MemberWork />}
            {children}
            {access === 'linked' && <LinkedWork />}
          </AccessContext>
        </MattressContext>
      </MemberContext>
    </QueryClientProvider>
  );
}
