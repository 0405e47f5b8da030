import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';

import { serverUrl } from '@/api/serverUrl';
import { followChanges } from '@/store/followChanges';
import { useNetwork } from '@/store/network';
import { ACCOUNT_KEY } from '@/store/queryKeys';
import { refresh } from '@/store/refresh';

import { useAccount } from './useAccount';
import { useIsForeground } from './useIsForeground';
import { useMember } from './useMember';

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

  useEffect(watchPhoneConnection, []);

  // A change of network starts over, since a poll left on the old one would hang unnoticed.
  useEffect(() => {
    if (!isForeground) return;
    // The feed starts by reading everything again, the account included, but is for members only.
    if (!isLapsed) return followChanges(member);
    void refresh(member.queries, ACCOUNT_KEY);
  }, [member, isForeground, isLapsed, isPhoneConnected]);
}
