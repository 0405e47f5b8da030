import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useLocale } from '@/copy';
import { usePlans } from '@/features/schedules/lib/usePlans';
import { useHistory } from '@/hooks/useHistory';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useSignedIn } from '@/hooks/useSignedIn';
import { notifier } from '@/platform/notifier';
import { usePreferences } from '@/store/preferences';
import { LOCAL } from '@/store/queryKeys';
import { refresh } from '@/store/refresh';

import { announceReport } from './announceReport';
import { findDueAlarms } from './findDueAlarms';
import { offerAtFirstAlarm } from './offerAtFirstAlarm';
import { openPath } from './openPath';
import { PERMISSION_KEY } from './permissionKey';
import { createLocalPushGateway } from './pushGateway';
import { cancelAlarms, scheduleAlarms } from './scheduleAlarms';
import { useIsNotifying } from './useNotificationChoice';
import { useUnsentReminder } from './useUnsentReminder';

function useAlarmNotifications(): void {
  const isOn = useIsNotifying('alarm');
  const plans = usePlans();
  const history = useHistory().data;
  const clockSkew = usePreferences((preferences) => preferences.clockSkew);
  const locale = useLocale();
  // No clean-up: Android unmounts the app when it is swiped away, and these must outlast that.
  useEffect(() => {
    if (isOn === false) void cancelAlarms();
    else if (isOn && plans) void scheduleAlarms(findDueAlarms(plans, history ?? []), clockSkew);
  }, [isOn, plans, history, clockSkew, locale]);
}

function useReportNotifications(): void {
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

  useEffect(() => (isOn ? gateway.onReceive(announceReport) : undefined), [gateway, isOn]);
}

/** Runs while a member has a mattress. */
export function useNotifications(): void {
  const { queries, outbox } = useSignedIn();
  const isForeground = useIsForeground();
  useAlarmNotifications();
  useReportNotifications();
  useUnsentReminder();
  useEffect(() => notifier.onOpen(openPath), []);
  useEffect(() => offerAtFirstAlarm(outbox), [outbox]);
  // The permission may have been changed in the system's settings.
  useEffect(() => {
    if (isForeground) void refresh(queries, PERMISSION_KEY);
  }, [queries, isForeground]);
}
