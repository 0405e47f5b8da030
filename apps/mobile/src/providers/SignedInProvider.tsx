import type { Account, Device } from '@smart-mattress/contract';
import { QueryClient, QueryClientProvider, type QueryKey } from '@tanstack/react-query';
import { useSyncExternalStore, type ReactElement, type ReactNode } from 'react';

import { useNotificationCleanup } from '@/features/notifications/lib/useNotificationCleanup';
import { AccessContext, accessOf } from '@/store/access';
import { useAuth } from '@/store/auth';
import { MattressContext } from '@/store/MattressContext';
import { SignedInContext } from '@/store/SignedInContext';
import { ACCOUNT_KEY, DEVICE_KEY } from '@/store/queryKeys';
import { Deferred } from '@/ui/Deferred';

import { AccountSync } from './AccountSync';
import { MattressSync } from './MattressSync';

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
export function SignedInProvider({ children }: { children: ReactNode }): ReactElement {
  const signedIn = useAuth((auth) => auth.signedIn);
  const queries = signedIn?.queries ?? SIGNED_OUT_QUERIES;
  const account = useQueryData<Account>(queries, ACCOUNT_KEY);
  const device = useQueryData<Device | null>(queries, DEVICE_KEY);
  const access = signedIn ? accessOf(account, device) : 'signedOut';
  useNotificationCleanup(access);

  return (
    <QueryClientProvider client={queries}>
      <SignedInContext value={signedIn}>
        <MattressContext value={device ?? null}>
          <AccessContext value={access}>
            {signedIn && <AccountSync />}
            {children}
            {access === 'linked' && (
              <Deferred>
                <MattressSync />
              </Deferred>
            )}
          </AccessContext>
        </MattressContext>
      </SignedInContext>
    </QueryClientProvider>
  );
}
