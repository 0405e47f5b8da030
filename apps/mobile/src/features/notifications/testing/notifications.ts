import { waitFor } from '@testing-library/react-native';

import { launchSignedIn, openScreen, press, standIn } from '@/testing/app';
import { system } from '@/testing/native/notifications';

export const MONDAYS = {
  id: 'wake',
  type: 'alarm',
  time: '06:30',
  days: [1],
  level: 2,
  enabled: true,
};

export async function openSettings(...alarms: object[]) {
  const member = await standIn.addSleeper();
  for (const alarm of alarms) await standIn.call(member.token, 'POST', '/schedules', alarm);
  await launchSignedIn(member);
  await openScreen('Settings');
  return member;
}

export async function launchNotifying(...alarms: object[]) {
  const member = await openSettings(...alarms);
  await press('Alarm', 'switch');
  await waitFor(() => expect(system.scheduled.length).toBeGreaterThanOrEqual(alarms.length));
  return member;
}

/** In Tokyo, to the minute, by the server's clock, from which the phone's is far off. */
export async function scheduledTimes() {
  const toTokyo = Date.parse(await standIn.now()) - Date.now() + 9 * 3_600_000 + 30_000;
  return system.scheduled
    .map(({ trigger }) => new Date(trigger.date! + toTokyo).toISOString().slice(5, 16))
    .sort();
}

export const mondaysAt = (time: string) =>
  ['01-18', '01-25', '02-01'].map((date) => `${date}T${time}`);

export const untilScheduled = (times: string[]) =>
  waitFor(async () => expect(await scheduledTimes()).toEqual(times));

export const shownTitles = () => system.shown.map(({ content }) => content.title);
