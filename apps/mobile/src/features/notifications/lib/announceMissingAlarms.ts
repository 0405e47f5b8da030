import { i18n } from '@/copy';
import { notifier } from '@/platform/notifier';
import type { PhoneNotification } from '@/platform/notifier.typings';
import { usePreferences } from '@/store/preferences';

import type { MissingAlarm } from './findMissingAlarms';

function toNotification({ at, time, isRefused }: MissingAlarm): PhoneNotification {
  const words = isRefused ? 'refused' : 'missing';
  return {
    id: `${words}-${at}`,
    kind: isRefused ? 'unsent' : 'missing',
    title: i18n.t(`notifications.${words}.title`, { time }),
    body: i18n.t(`notifications.${words}.body`),
    path: '/schedules',
  };
}

/** Announces each of these once, and takes back the announcement of any that is no longer missing. */
export async function announceMissingAlarms(alarms: readonly MissingAlarm[]): Promise<void> {
  const announced = usePreferences.getState().announcedAlarms;
  const notifications = alarms.map(toNotification);
  const ids = notifications.map(({ id }) => id);
  for (const id of announced) if (!ids.includes(id)) await notifier.cancel(id);
  for (const each of notifications) if (!announced.includes(each.id)) await notifier.post(each);
  // It resolves once stored, and the system may end the app right after.
  await usePreferences.setState({ announcedAlarms: ids });
}
