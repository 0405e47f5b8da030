import { screen, waitFor } from '@testing-library/react-native';

import {
  killApp,
  launchApp,
  launchSignedIn,
  openScreen,
  press,
  standIn,
  wire,
} from '@/testing/app';
import { textFiles } from '@/testing/native/fileSystem';

import { standardNight } from '../../../../testing/nights';

jest.mock('expo-sharing', () => ({ shareAsync: async () => undefined }));

const FIRST_NIGHT = 'Sleep on your mattress tonight to see your first report';
const FIRST_POINTS = 'Earn points from your first scored night';

test('a night whose epochs cannot be read has its totals everywhere, and a banner', async () => {
  const member = await standIn.addSleeper();
  await launchSignedIn(member);
  wire.on('GET /sessions', 'serverFault');
  await standIn.upload(member.serial, standardNight());
  await screen.findByText('+45 points saved');
  await screen.findByText('Some things couldn’t be updated');

  await openScreen('Sleep report');
  await screen.findByText(/graphs will appear/);
  await press('Export all nights as CSV');
  await waitFor(() => expect([...textFiles.values()].join()).toContain('\r\n2027-01-10,'));
  await openScreen('Sleep savings');
  expect(await screen.findByTestId('savings-balance')).toHaveTextContent('45');
});

test('a first night that is still loading is not mistaken for no night', async () => {
  const member = await standIn.addSleeper();
  await launchSignedIn(member);
  await screen.findByText(FIRST_NIGHT);
  await killApp();

  await standIn.upload(member.serial, standardNight());
  const release = wire.hold('GET /sessions/changes');
  launchApp();
  await screen.findByRole('button', { name: 'Control' });
  expect(screen.queryByText(FIRST_NIGHT)).toBeNull();
  await openScreen('Sleep savings');
  await screen.findByRole('heading', { name: 'Sleep savings' });
  expect(screen.queryByText(FIRST_POINTS)).toBeNull();
  release('pass');
  expect(await screen.findByTestId('savings-balance')).toHaveTextContent('45');
});
