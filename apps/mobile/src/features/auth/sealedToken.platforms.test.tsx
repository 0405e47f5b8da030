import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { killApp, launchApp, launchSignedIn, setConnected, standIn, wire } from '@/testing/app';
import { keychain } from '@/testing/native/phone';

test('the token is sealed on disk, and opens the app from the cache with no network', async () => {
  await launchSignedIn(await standIn.addSleeper());
  const { token } = wire.calls.findLast((call) => call.token)!;
  expect(await AsyncStorage.getItem('credentials')).not.toContain(token);
  await killApp();
  wire.cut();
  launchApp();
  await screen.findByText('The server can’t be reached');
  expect(screen.getByText(/Mattress status unknown/)).toBeOnTheScreen();
  act(() => setConnected(false));
  await screen.findByText('This phone is offline');

  // Calls that succeed overrule netinfo.
  wire.mend();
  await screen.findByText(/Mattress online/);
  expect(screen.queryByText('This phone is offline')).toBeNull();

  await killApp();
  keychain.clear();
  launchApp();
  await screen.findByLabelText('Email');
});
