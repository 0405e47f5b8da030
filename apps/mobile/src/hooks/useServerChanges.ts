import { MAX_WAIT_SECONDS, SECOND_MS } from '@smart-mattress/domain';
import { useEffect, useRef } from 'react';

import { followChanges } from '@/store/followChanges';
import { useNetwork } from '@/store/network';
import { ACCOUNT_KEY, DEVICE_KEY } from '@/store/queryKeys';
import { refresh } from '@/store/refresh';

import { useAccount } from './useAccount';
import { useIsForeground } from './useIsForeground';
import { useSignedIn } from './useSignedIn';

const HEALTH_CHECK_DELAY_MS = 2 * SECOND_MS;
/** A lapsed member has no feed, and must still learn that their alarm is ringing. */
const LAPSED_POLL_MS = 5 * SECOND_MS;
const POLL_MS = MAX_WAIT_SECONDS * SECOND_MS;

/** After one lost call, the held poll could take 25 s to show that the server is still there. */
function useHealthCheck(isForeground: boolean): void {
  const { client } = useSignedIn();
  const isUnanswered = useNetwork((network) => network.lastOutcome === 'unanswered');
  const askedAt = useRef(0);
  useEffect(() => {
    // Its answer ends the pause of a failing task, so asking more often would defeat the pauses.
    if (!isUnanswered || !isForeground || Date.now() - askedAt.current < POLL_MS) return;
    const timer = setTimeout(() => {
      askedAt.current = Date.now();
      client('GET /health', {}).catch(() => undefined);
    }, HEALTH_CHECK_DELAY_MS);
    return () => clearTimeout(timer);
  }, [client, isUnanswered, isForeground]);
}

/** Follows the server while the app is in front, and makes no request while it is not. */
export function useServerChanges(): void {
  const signedIn = useSignedIn();
  const isLapsed = useAccount().data?.membershipActive === false;
  const isForeground = useIsForeground();
  const reconnectedAt = useNetwork((network) => network.reconnectedAt);
  useHealthCheck(isForeground);

  useEffect(() => {
    if (!isForeground) return;
    // The feed starts by reading everything again, the account included, but is for members only.
    if (isLapsed) {
      for (const key of [ACCOUNT_KEY, DEVICE_KEY]) void refresh(signedIn.queries, key);
      const timer = setInterval(
        () => signedIn.queries.refetchQueries({ queryKey: DEVICE_KEY }, { cancelRefetch: false }),
        LAPSED_POLL_MS,
      );
      return () => clearInterval(timer);
    }
    const following = new AbortController();
    void followChanges(signedIn, following.signal);
    return () => following.abort();
  }, [signedIn, isForeground, isLapsed, reconnectedAt]);
}
