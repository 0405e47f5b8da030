import { useQuery } from '@tanstack/react-query';
import { router, type Href } from 'expo-router';
import { useEffect } from 'react';

import { useFormat, useLocale, useTranslation } from '@/copy';
import { reportLink } from '@/features/common/lib/nightLinks';
import { showRingingScreen } from '@/features/control/lib/ringingScreenStore';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useSignedIn } from '@/hooks/useSignedIn';
import { notifier } from '@/platform/notifier';
import { usePreferences } from '@/store/preferences';
import { LOCAL } from '@/store/queryKeys';
import { refresh } from '@/store/refresh';

import { PERMISSION_KEY } from './permissionKey';
import { createLocalPushGateway } from './pushGateway';
import { ALARM_PATH, scheduleAlarms } from './scheduleAlarms';
import { useDueAlarms } from './useDueAlarms';
import { useIsNotifying } from './useNotificationChoice';
import { useUnsentReminder } from './useUnsentReminder';

/** Under the 24 days that a browser's timer can wait. */
const DAYS_AHEAD = 21;

function useAlarmNotifications(): void {
  const isOn = useIsNotifying('alarm');
  const alarms = useDueAlarms(DAYS_AHEAD);
  const clockSkew = usePreferences((preferences) => preferences.clockSkew);
  const locale = useLocale();
  // No clean-up: Android unmounts the app when it is swiped away, and these must outlast that.
  useEffect(() => {
    if (isOn === false) scheduleAlarms([]);
    else if (isOn && alarms) scheduleAlarms(alarms, clockSkew);
  }, [isOn, alarms, clockSkew, locale]);
}

function useReportNotifications(): void {
  const { t } = useTranslation();
  const format = useFormat();
  const signedIn = useSignedIn();
  const isOn = useIsNotifying('report');
  const gateway = createLocalPushGateway(signedIn);

  // A query, so that a call which failed offline is made again once the server answers.
  useQuery({
    queryKey: [LOCAL, 'pushRegistration', isOn],
    queryFn: () =>
      (isOn ? gateway.register(signedIn.accountId) : gateway.unregister()).then(() => null),
    enabled: isOn !== undefined,
    staleTime: 0,
  });

  useEffect(() => {
    if (!isOn) return;
    return gateway.onReceive(({ nightOf }) => {
      const title = t('notifications.report.title');
      const body = t('notifications.report.body', { night: format.night(nightOf) });
      notifier
        .post({
          id: `report-${nightOf}`,
          kind: 'report',
          title,
          body,
          path: reportLink(nightOf),
        })
        .catch(() => undefined);
    });
  }, [gateway, isOn, t, format]);
}

/** An alarm's Stop goes over whatever is open, so that no unsaved edit is lost. */
function openPath(path: string): void {
  if (path === ALARM_PATH) showRingingScreen();
  else router.navigate(path as Href);
}

/** Runs while a member has a mattress. */
export function useNotifications(): void {
  const { queries } = useSignedIn();
  const isForeground = useIsForeground();
  useAlarmNotifications();
  useReportNotifications();
  useUnsentReminder();
  useEffect(() => notifier.onOpen(openPath), []);
  // The permission may have been changed in the system's settings.
  useEffect(() => {
    if (isForeground) void refresh(queries, PERMISSION_KEY);
  }, [queries, isForeground]);
}
