import { useQuery } from '@tanstack/react-query';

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
