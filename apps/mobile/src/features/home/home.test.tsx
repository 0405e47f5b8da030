import { DAY_MS } from '@smart-mattress/domain';
import { screen } from '@testing-library/react-native';

import {
  killApp,
  launchApp,
  launchSignedIn,
  press,
  setAppState,
  standIn,
  wire,
} from '@/testing/app';
import { phone } from '@/testing/native/phone';

import { nightFromTotals, standardNight } from '../../../../../testing/nights';

async function addSleeperWithAlarm(lastNight: ReturnType<typeof standardNight>) {
  const member = await standIn.addSleeper();
  const alarm = { type: 'alarm', time: '06:30', days: [2], level: 1, enabled: true };
  await standIn.call(member.token, 'POST', '/schedules', alarm);
  await standIn.upload(member.serial, lastNight);
  return member;
}

test('Home turns from last night to the next, and offers the action that fits', async () => {
  const member = await addSleeperWithAlarm(standardNight());
  await launchSignedIn(member);
  await screen.findByRole('heading', { name: /You slept/ });
  expect(screen.queryByText(/turn in|In bed by/)).toBeNull();

  await standIn.setNow('2027-01-11T22:00+09:00');
  await screen.findByRole('heading', { name: /Next alarm\sin\s8\sh\s30\smin/ });
  await screen.findByText(/In bed by 22:40 should meet your 7\sh goal/);
  await screen.findByText(/^Coach: /);
  expect(screen.getByText(/Score 95.*45/i)).toBeOnTheScreen();
  await standIn.moveSleeper(member.serial, 'getUp');
  await press('Turn the heater on');
  await screen.findByText(/The bed is warming until/);

  await standIn.moveSleeper(member.serial, 'lieDown');
  await screen.findByText('Your report comes after you get up.');
  await press('Sleep-onset motion');
  await screen.findByText(/The Sleep-onset motion runs until/);
  expect((await standIn.mattress(member.serial)).state).toMatchObject({
    heaterOn: true,
    motionProgram: 'onset',
  });
});

test('Home gives no bedtime to someone who lies awake, and says when they are away', async () => {
  const totals = { inBedMin: 466, asleepMin: 245, deepMin: 50, onsetMin: 36 };
  const member = await addSleeperWithAlarm(nightFromTotals('2027-01-10T23:00:00+09:00', totals));
  await standIn.setNow('2027-01-11T21:00+09:00');
  await launchSignedIn(member);
  await screen.findByText(/when you feel sleepy\. A steady rising time/);
  await screen.findByText(/^Coach: .*(steady rising time|up at the same time)/);
  expect(screen.queryByText(/In bed by|goal|awake/)).toBeNull();

  const away = { from: '2027-01-11', to: '2027-01-15' };
  await standIn.call(member.token, 'PATCH', '/device', { away });
  await screen.findByRole('heading', { name: /You are away until\sFri\s15\sJan/ });
  expect(screen.queryByText(/turn in/)).toBeNull();
});

test('Home does not invite a first night that has begun, nor ask about one spent away', async () => {
  const member = await standIn.addSleeper();
  await standIn.setNow('2027-01-11T22:00+09:00');
  await launchSignedIn(member);
  await screen.findByText(/to see your first report/);
  await standIn.moveSleeper(member.serial, 'lieDown');
  await screen.findByText('Your report comes after you get up.');
  expect(screen.queryByText(/to see your first report/)).toBeNull();

  const away = { from: '2027-01-12', to: '2027-01-14' };
  await standIn.playNight(member.serial, standardNight());
  await standIn.call(member.token, 'PATCH', '/device', { away });
  await standIn.setNow('2027-01-14T15:00+09:00');
  await screen.findByText('You were away.');
  expect(screen.queryByText(/From your coach|feel on waking/)).toBeNull();
});

describe('on a morning when the phone has not read last night', () => {
  const NO_DATA = /No data for last night/;

  async function sleepAfterLooking(leave: () => unknown) {
    const member = await addSleeperWithAlarm(standardNight());
    await launchSignedIn(member);
    await screen.findByText('From your coach');
    await leave();
    await standIn.setNow('2027-01-12T12:30+09:00');
    return member;
  }

  test.each([
    ['a start', killApp, launchApp],
    ['a return to the front', () => setAppState('background'), () => setAppState('active')],
  ])('Home and the report wait for it after %s', async (_, leave, open) => {
    const member = await sleepAfterLooking(leave);
    await standIn.upload(member.serial, standardNight('2027-01-11T23:00:00+09:00'));
    const release = wire.hold('GET /sessions/changes');
    await open();
    await screen.findByRole('heading', { name: 'Checking for last night' });
    expect(screen.getByText(/^From your coach.*10–11\sJan/)).toBeOnTheScreen();
    await press('Report');
    await screen.findByRole('tab', { name: /^11\sJan.*Nothing to show/ });
    expect(screen.queryByText(NO_DATA)).toBeNull();

    release('pass');
    await screen.findByRole('tab', { name: /^11\sJan.*95/ });
  });

  test('the check ends though the phone’s clock was set back meanwhile', async () => {
    await sleepAfterLooking(() => setAppState('background'));
    phone.clockAheadMs -= 3 * DAY_MS;
    const release = wire.hold('GET /sessions/changes');
    await setAppState('active');
    await screen.findByRole('heading', { name: 'Checking for last night' });
    release('pass');
    await screen.findByRole('heading', { name: NO_DATA });
  });

  test('Home says that it cannot check, and "no data" only once it has', async () => {
    await sleepAfterLooking(killApp);
    wire.on('GET /sessions/changes', 'drop');
    launchApp();
    await screen.findByRole('heading', { name: 'Can’t check for last night' });
    expect(screen.queryByText(NO_DATA)).toBeNull();
    wire.mend();
    await standIn.setNow('2027-01-12T12:31+09:00');
    await screen.findByRole('heading', { name: NO_DATA });
  });
});
