import { useNetwork } from '@/store/network';

export type Reachability = 'online' | 'slow' | 'phoneOffline' | 'serverUnreachable';

/** Whether the phone reaches the server. The mattress's own connection is `device.online`. */
export function useReachability(): Reachability {
  return useNetwork(({ lastOutcome, isPhoneConnected, failing }) => {
    // Without the change feed, nothing that is shown is known to be current.
    if (lastOutcome === 'answered' && !failing.changes) return 'online';
    if (!isPhoneConnected) return 'phoneOffline';
    return lastOutcome === 'slow' ? 'slow' : 'serverUnreachable';
  });
}
