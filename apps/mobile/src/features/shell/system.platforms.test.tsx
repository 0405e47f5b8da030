import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';

import { pick, row } from '@/features/schedules/testing/screens';
import { launchSignedIn, openScreen, press, setConnected, standIn, wire } from '@/testing/app';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const isAndroid = Platform.OS === 'android';
const findHosts = (name: string) => screen.UNSAFE_root.findAll(({ type }) => type === name);
const countSheets = () => findHosts('Modal').filter(({ props }) => props.visible).length;

/** Android gives Back to the top dialog, if there is one. */
function goBack() {
  const sheet = findHosts('Modal').findLast(({ props }) => props.visible);
  if (sheet) fireEvent(sheet, 'requestClose');
  else act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

async function expectBackToCloseSheet() {
  await waitFor(() => expect(countSheets()).toBe(1));
  goBack();
  await waitFor(() => expect(countSheets()).toBe(0));
}

async function expectBackToClose(...openers: RegExp[]) {
  for (const name of openers) {
    await press(name);
    await expectBackToCloseSheet();
  }
}

async function launchWithNights(now?: string) {
  const member = await standIn.addSleeper();
  const alarm = { type: 'alarm', time: '06:30', days: [2], level: 1, enabled: true };
  await standIn.call(member.token, 'POST', '/schedules', alarm);
  if (now) await standIn.setNow(now);
  await standIn.addNights(member.serial, 4);
  await launchSignedIn(member);
}

if (isAndroid) {
  test('Back closes each sheet and saves nothing, and asks before it drops an edit', async () => {
    // Just after getting up, when the check-in opens as a sheet.
    await launchWithNights('2027-01-12T08:00+09:00');
    await expectBackToCloseSheet();
    await expectBackToClose(/^Change once/, /^Warm the bed$/);
    await openScreen('Sleep savings');
    await expectBackToClose(/^Each score point/, /^Make a wish/, /^Up on time/);
    await press(/^Goal and records/);
    await expectBackToClose(/^Set a goal/, /^Longest/, /^Latest milestone/);
    goBack();
    await openScreen('Settings');
    await expectBackToClose(/^Name/, /^Time zone/, /^Unlink/);
    await openScreen('Sleep report');
    await expectBackToClose(/adds up/, /^Asleep while in bed/);
    await press(/^Correct/);
    await expectBackToClose(/^From/);
    goBack();
    await press('Week', 'tab');
    await expectBackToClose(/^Sleep goal/);

    await openScreen('Schedules');
    await expectBackToClose(/^Away from home/, /^Wed 13\sJan/);
    fireEvent.press(await row('06:30'));
    await pick('05:15');
    await expectBackToClose(/^Change only/);
    goBack();
    await screen.findByRole('button', { name: 'Discard' });
    goBack();
    expect(screen).toHavePathname('/schedule');
    goBack();
    await press('Discard');
    await waitFor(() => expect(screen).toHavePathname('/schedules'));
    expect(wire.callsTo(/^(PUT|PATCH|DELETE|POST \/(?!auth\/login))/)).toEqual([]);

    wire.on('PUT /schedules/*', 'hang');
    await press('06:30 alarm', 'switch');
    await row('06:30', 'Waiting');
    await openScreen('Settings');
    await expectBackToClose(/^Sign out$/);
    expect(screen).toHavePathname('/settings');
  });
} else {
  test('a drag on the trim handles cannot be taken for a swipe back', async () => {
    await launchWithNights();
    await openScreen('Sleep report');
    await press(/^Correct/);
    await screen.findByRole('button', { name: /^From/ });
    expect(findHosts('RNSScreen').at(-1).props.fullScreenSwipeEnabled).toBe('false');
  });
}

test('the share sheet opens once and can fail, and VoiceOver hears a banner once', async () => {
  await launchWithNights();
  await openScreen('Sleep report');
  const share = jest.mocked(shareAsync);
  let closeSheet;
  share.mockReturnValueOnce(new Promise((resolve) => (closeSheet = resolve)));
  await press(/CSV/);
  await waitFor(() => expect(share).toHaveBeenCalled());
  expect(share.mock.calls).toMatchObject([
    [expect.stringMatching(/^file:.*\.csv$/), { mimeType: 'text/csv' }],
  ]);
  // Android rejects a second request while the first sheet is open.
  await screen.findByRole('button', { name: /CSV/, disabled: true });
  closeSheet();
  share.mockRejectedValueOnce(new Error('No app can take it'));
  await press(/CSV/);
  await screen.findByText(/couldn’t be/);

  wire.cut();
  act(() => setConnected(false));
  await screen.findAllByText(/phone is offline/);
  const spoken = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock.calls;
  await waitFor(() =>
    expect(spoken.filter(([text]) => /phone is offline/.test(text))).toHaveLength(
      isAndroid ? 0 : 1,
    ),
  );
});
