import type { Device, HistoryRun } from '@smart-mattress/contract';

import { GRACE_MS } from '@/features/schedules/lib/findDifferences';
import { readPlans } from '@/features/schedules/lib/readPlans';
import { scheduleListQuery } from '@/features/schedules/lib/scheduleListQuery';
import { notifier } from '@/platform/notifier';
import { pause } from '@/store/pause';
import { usePreferences } from '@/store/preferences';
import { HISTORY_KEY } from '@/store/queryKeys';
import { fetchAndStore } from '@/store/refresh';
import { hasUnsentPlanEdits } from '@/store/sendEdits';
import { historyQuery } from '@/store/serverQueries';
import type { SignedIn } from '@/store/signedIn';
import { syncNights } from '@/store/syncNights';

import { announceMissingAlarms } from './announceMissingAlarms';
import { announceReport } from './announceReport';
import { findDueAlarms } from './findDueAlarms';
import { findMissingAlarms, type MissingAlarm } from './findMissingAlarms';
import { collectMessages } from './pushGateway';
import { scheduleAlarms } from './scheduleAlarms';
import { setUnsentReminder } from './unsentReminder';

async function checkSchedules(signedIn: SignedIn, { linkId, online }: Device): Promise<void> {
  async function fetchMissing(): Promise<MissingAlarm[]> {
    await fetchAndStore(signedIn, scheduleListQuery(signedIn.client, linkId));
    const plans = readPlans(signedIn);
    return plans ? findMissingAlarms(plans) : [];
  }
  const missing = await fetchMissing();
  const mayBeOnItsWay = online && missing.some(({ isRefused }) => !isRefused);
  await announceMissingAlarms(mayBeOnItsWay ? await pause(GRACE_MS).then(fetchMissing) : missing);
}

async function checkReports(signedIn: SignedIn): Promise<void> {
  const messages = await collectMessages(signedIn.client);
  for (const message of messages) await announceReport(message);
  if (messages.length > 0) await syncNights(signedIn);
}

/** Brings the notifications up to date with no screen. If a read fails, the cached answer serves. */
export async function renewNotifications(signedIn: SignedIn, mattress: Device): Promise<void> {
  if ((await notifier.readPermission()) !== 'granted') return;
  const { client, queries, outbox } = signedIn;
  if (!hasUnsentPlanEdits(outbox.queues.getState())) await setUnsentReminder(false);
  await Promise.allSettled([
    checkSchedules(signedIn, mattress),
    fetchAndStore(signedIn, historyQuery(client)),
    usePreferences.getState().notifications.report && checkReports(signedIn),
  ]);
  const { notifications, clockSkew } = usePreferences.getState();
  const plans = readPlans(signedIn);
  const history = queries.getQueryData<HistoryRun[]>(HISTORY_KEY) ?? [];
  if (plans && notifications.alarm) await scheduleAlarms(findDueAlarms(plans, history), clockSkew);
}
