import { screen, waitFor } from '@testing-library/react-native';

import { launchSignedIn, openScreen, passTime, press, standIn, wire } from '@/testing/app';

const UNREACHABLE = /^We can’t reach the server/;

test('an unlink under way cannot be cancelled, and its failure does not stay on Settings', async () => {
  await launchSignedIn(await standIn.addSleeper());
  await openScreen('Settings');
  const release = wire.hold('DELETE /device');
  await press('Unlink the mattress');
  await press('Unlink');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled());
  expect(screen.getByRole('button', { name: 'Close' })).toBeDisabled();

  await waitFor(() => expect(wire.calls.map(({ method }) => method)).toContain('DELETE'));
  release('drop');
  await screen.findByText(UNREACHABLE);
  await passTime(10_000);
  await waitFor(() => expect(screen.queryByText(UNREACHABLE)).toBeNull());
  expect(screen.getByText('Unlink the mattress')).toBeOnTheScreen();
});
