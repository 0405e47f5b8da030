import { act, screen, waitFor } from '@testing-library/react-native';

import {
  killApp,
  launchApp,
  launchSignedIn,
  openScreen,
  press,
  setAppState,
  standIn,
  type,
  wire,
} from '@/testing/app';

import { standardNight } from '../../../../testing/nights';

const NOT_SENT = /^Your changes are saved here but not sent yet/;
const ALARM = { type: 'alarm', time: '06:30', days: [3], level: 1, enabled: true };

const serverHas = (token: string, path: string, expected: object) =>
  waitFor(async () =>
    expect((await standIn.call(token, 'GET', path)).body).toMatchObject(expected),
  );

async function rename(name: string) {
  await openScreen('Settings');
  await press(/^Name/);
  await type('Name', name);
  await press('Save');
  await screen.findByText(name);
}

test('a goal, away dates, a name and the language outlast a slow line, its failure and a restart', async () => {
  const member = await standIn.addSleeper();
  await standIn.upload(member.serial, standardNight());
  await launchSignedIn(member);
  wire.on(/^PATCH/, 'hang');
  await openScreen('Sleep savings');
  await press(/^Goal and records/);
  await press(/Set a goal/);
  await type('Points a month', '900');
  await press('Save');
  await screen.findByText('45 of 900 points');
  await press('Back');
  await openScreen('Schedules');
  await press(/Away from home/);
  await press('Save');
  await screen.findByText(/^11–12\sJan/);
  await rename('Attic');
  await press('日本語', 'radio');
  wire.cut();
  await screen.findAllByText(/まだ送信されていません/);

  await killApp();
  wire.mend();
  launchApp();
  await serverHas(member.token, '/account', { monthlyGoal: 900, locale: 'ja' });
  const away = { from: '2027-01-11', to: '2027-01-12' };
  await serverHas(member.token, '/device', { name: 'Attic', away });
});

test('a failing edit is shown, holds up no alarm, and is reported if it is refused in the end', async () => {
  const member = await standIn.addSleeper();
  await standIn.call(member.token, 'POST', '/schedules', ALARM);
  await launchSignedIn(member);
  wire.on('PATCH /device', 'serverFault');
  await rename('Attic');
  await screen.findAllByText(NOT_SENT);

  await openScreen('Schedules');
  await press(/Away from home/);
  await press('Save');
  await press(/06:30/, 'switch');
  await serverHas(member.token, '/schedules', { schedules: [{ enabled: false }] });

  await killApp();
  await standIn.call(member.token, 'DELETE', '/device');
  await standIn.call(member.token, 'POST', '/devices/claim', await standIn.addMattress());
  wire.mend();
  launchApp();
  await screen.findByText('It was for a mattress that is no longer linked.');
  expect((await standIn.call(member.token, 'GET', '/device')).body.name).not.toBe('Attic');
  for (const title of [/new name wasn’t saved/, /away dates wasn’t saved/]) {
    await screen.findByText(title);
    await press('Close');
  }
  await waitFor(() => expect(screen.queryByText(/wasn’t saved/)).toBeNull());
});

test('locking the phone lets a call that is under way finish', async () => {
  const member = await standIn.addSleeper();
  await launchSignedIn(member);
  const release = wire.hold('PATCH /device');
  const patches = () => wire.calls.filter(({ method }) => method === 'PATCH');
  await rename('Attic');
  await waitFor(() => expect(patches()).toHaveLength(1));
  act(() => setAppState('background'));
  release('pass');
  await serverHas(member.token, '/device', { name: 'Attic' });
  expect(patches()).toHaveLength(1);
});
