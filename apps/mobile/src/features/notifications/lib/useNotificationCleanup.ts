import { useEffect } from 'react';

import type { Access } from '@/store/access';

import { clearNotificationsUnlessLinked } from './clearNotifications';

export function useNotificationCleanup(access: Access): void {
  useEffect(() => void clearNotificationsUnlessLinked(access), [access]);
}
