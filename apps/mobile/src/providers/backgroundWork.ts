import type { Account, Device } from '@smart-mattress/contract';

import { phoneLocale, setLanguage } from '@/copy';
import { answerAlarm } from '@/features/notifications/lib/answerAlarm';
import { clearNotificationsUnlessLinked } from '@/features/notifications/lib/clearNotifications';
import { renewNotifications } from '@/features/notifications/lib/renewNotifications';
import { onAlarmButton } from '@/platform/alarmButtons';
import { registerBackgroundTask } from '@/platform/backgroundTask';
import { accessOf } from '@/store/access';
import { resumeSignIn, useAuth } from '@/store/auth';
import { usePreferences } from '@/store/preferences';
import { ACCOUNT_KEY, DEVICE_KEY } from '@/store/queryKeys';
import { fetchAndStore } from '@/store/refresh';
import { sendWaitingEdits } from '@/store/sendEdits';
import { accountQuery, deviceQuery } from '@/store/serverQueries';
import type { SignedIn } from '@/store/signedIn';

import { EDIT_KINDS } from './editKinds';

async function resumeWithoutScreen(): Promise<SignedIn | null> {
  await resumeSignIn();
  setLanguage(usePreferences.getState().language ?? phoneLocale());
  return useAuth.getState().signedIn;
}

/** What fails is left for the next time, and holds up nothing else. */
async function syncOnce(): Promise<void> {
  const signedIn = await resumeWithoutScreen();
  if (!signedIn) return;
  const { client, queries } = signedIn;
  await Promise.allSettled(
    Object.values(EDIT_KINDS).map((kind) => sendWaitingEdits(signedIn, kind)),
  );
  await Promise.allSettled([
    fetchAndStore(signedIn, accountQuery(client)),
    fetchAndStore(signedIn, deviceQuery(client)),
  ]);
  const device = queries.getQueryData<Device | null>(DEVICE_KEY);
  const access = useAuth.getState().signedIn
    ? accessOf(queries.getQueryData<Account>(ACCOUNT_KEY), device)
    : 'signedOut';
  await clearNotificationsUnlessLinked(access);
  if (device && access === 'linked') await renewNotifications(signedIn, device);
}

/** The system may load the script for one of these alone, and mount no screen. */
export function registerBackgroundWork(): void {
  registerBackgroundTask(syncOnce);
  onAlarmButton(async (press) => {
    if (await answerAlarm(await resumeWithoutScreen(), press)) await syncOnce();
  });
}
