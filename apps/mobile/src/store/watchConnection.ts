import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { serverUrl } from '@/api/serverUrl';

import { useNetwork } from './network';

function noteReconnection(): void {
  useNetwork.setState({ reconnectedAt: Date.now() });
}

/** Tells `useNetwork` what the system knows. Returns the way to stop. */
export function watchConnection(): () => void {
  // Our own calls tell whether the server answers, so netinfo need not probe any address.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl()}/health`,
    reachabilityShouldRun: () => false,
  });
  let lastNetwork: string | undefined;
  const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected, type }) => {
    useNetwork.setState({ isPhoneConnected: isConnected !== false });
    // From Wi-Fi to mobile data, only the type changes.
    const network = `${type} ${isConnected}`;
    if (lastNetwork !== undefined && lastNetwork !== network) noteReconnection();
    lastNetwork = network;
  });
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') noteReconnection();
  });
  return () => {
    stopWatchingNetwork();
    appState.remove();
  };
}
