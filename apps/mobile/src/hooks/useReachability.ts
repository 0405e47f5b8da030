import { useNetwork } from '@/store/network';

export type Reachability = 'online' | 'slow' | 'phoneOffline' | 'serverUnreachable';

/** Whether the phone reaches the server. The mattress's own connection is `device.online`. */
export function useReachability(): Reachability {
  return useNetwork(({ lastOutcome, isPhoneConnected, isFeedBroken }) => {
    if (lastOutcome === 'answered' && !isFeedBroken) return 'online';
    if (!isPhoneConnected) return 'phoneOffline';
    return lastOutcome === 'slow' ? 'slow' : 'serverUnreachable';
  });
}
