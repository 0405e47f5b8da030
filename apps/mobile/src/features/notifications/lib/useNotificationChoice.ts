import { useQuery } from '@tanstack/react-query';

import { useSignedIn } from '@/hooks/useSignedIn';
import { notifier } from '@/platform/notifier';
import type { NotificationKind, NotificationPermission } from '@/platform/notifier.typings';
import { usePreferences } from '@/store/preferences';

import { PERMISSION_KEY } from './permissionKey';

export function useNotificationPermission(): NotificationPermission | undefined {
  return useQuery({ queryKey: PERMISSION_KEY, queryFn: notifier.readPermission }).data;
}

/** Whether the sleeper wants this kind and the system allows it; undefined until that is known. */
export function useIsNotifying(kind: NotificationKind): boolean | undefined {
  const isWanted = usePreferences(({ notifications }) => notifications[kind]);
  const permission = useNotificationPermission();
  return isWanted && permission && permission === 'granted';
}

/** Whether alarm notifications are on here, yet the system would make no sound for one. */
export function useIsAlarmMuted(): boolean {
  const isOn = useIsNotifying('alarm') === true;
  const { data: isMuted = false } = useQuery({
    queryKey: [...PERMISSION_KEY, 'isAlarmMuted'],
    queryFn: notifier.isAlarmMuted,
    enabled: isOn,
  });
  return isOn && isMuted;
}

/** Switching a kind on asks for the system's permission. Resolves to whether it is now on. */
export function useChooseNotification(): (
  kind: NotificationKind,
  isOn: boolean,
) => Promise<boolean> {
  const { queries } = useSignedIn();
  return async (kind, isOn) => {
    const permission = isOn ? await notifier.askPermission() : undefined;
    if (permission) queries.setQueryData(PERMISSION_KEY, permission);
    // Kept though refused, so that allowing it in the system's settings is all that is left to do.
    usePreferences.setState(({ notifications, alarmOffer }) => ({
      notifications: { ...notifications, [kind]: isOn },
      alarmOffer: kind === 'alarm' ? 'answered' : alarmOffer,
    }));
    return permission === 'granted';
  };
}

/** Whether the offer of alarm notifications is open, and the system would still let it be taken. */
export function useIsOffering(): boolean {
  const isOpen = usePreferences(({ alarmOffer }) => alarmOffer === 'open');
  const permission = useNotificationPermission();
  return isOpen && permission !== undefined && permission !== 'denied';
}
