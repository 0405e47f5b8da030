import type { Account, Device } from '@smart-mattress/contract';
import { createContext } from 'react';

/** Which routes are open. `unknown` is signed in with nothing cached and no answer yet. */
export type Access = 'signedOut' | 'unknown' | 'lapsed' | 'unlinked' | 'linked';

export function accessOf(account: Account | undefined, device: Device | null | undefined): Access {
  if (account?.membershipActive === false) return 'lapsed';
  if (account === undefined || device === undefined) return 'unknown';
  return device === null ? 'unlinked' : 'linked';
}

export const AccessContext = createContext<Access>('signedOut');
