import NetInfo from '@react-native-community/netinfo';
import { MAX_WAIT_SECONDS, SECOND_MS } from '@smart-mattress/domain';
import { useEffect, useRef } from 'react';

import { getHealth } from '@/api/health';
import { serverUrl } from '@/api/serverUrl';
import { followChanges } from '@/store/followChanges';
import { useNetwork } from '@/store/network';
import { ACCOUNT_KEY } from '@/store/queryKeys';
import { refresh } from '@/store/refresh';

import { useAccount } from './useAccount';
import { useIsForeground } from './useIsForeground';
import { useMember } from './useMember';

const SECOND_TRY_MS = 2 * SECOND_MS;
const POLL_MS = MAX_WAIT_SECONDS * SECOND_MS;

function watchPhoneConnection(): () => void {
  // Our own calls tell whether the server answers, so netinfo need not probe any address.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl()}/health`,
    reachabilityShouldRun: () => false,
  });
  return NetInfo.addEventListener(({ isConnected }) =>
    useNetwork.setState({ isPhoneConnected: isConnected !== false }),
  );
}

/** Follows the server while the app is in front, and makes no request while it is not. */
export function useServerChanges(): void {
  const member = useMember();
  const isLapsed = useAccount().data?.membershipActive === false;
  const isForeground = useIsForeground();
  const isPhoneConnected = useNetwork((network) => network.isPhoneConnected);

  const isUnanswered = useNetwork((network) => network.lastOutcome === 'unanswered');

  const askedAt = useRef(0);

  useEffect(watchPhoneConnection, []);

  // After one lost call, the held poll could take 25 s to show that the server is still there.
  useEffect(() => {
    // Once in a poll's length, or its answer would cut short every wait of a call that keeps failing.
    if (!isUnanswered || !isForeground || Date.now() - askedAt.current < POLL_MS) return;
    const timer = setTimeout(() => {
      askedAt.current = Date.now();
      getHealth(member.client).catch(() => undefined);
    }, SECOND_TRY_MS);
    return () => clearTimeout(timer);
  }, [member, isUnanswered, isForeground]);

  // A change of network starts over, since a poll left on the old one would hang unnoticed.
  useEffect(() => {
    if (!isForeground) return;
    // The feed starts by reading everything again, the account included, but is for members only.
    if (!isLapsed) return followChanges(member);
    void refresh(member.queries, ACCOUNT_KEY);
  }, [member, isForeground, isLapsed, isPhoneConnected]);
}
