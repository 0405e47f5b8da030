import { useEffect } from 'react';

import { notifier } from '@/platform/notifier';
import type { Access } from '@/store/access';

import { scheduleAlarms } from './scheduleAlarms';

/** After a sign-out, an unlink or a lapse the phone cannot know what the mattress holds. */
export function useNotificationCleanup(access: Access): void {
  useEffect(() => {
    if (access === 'linked' || access === 'unknown') return;
    scheduleAlarms([]);
    notifier.dismissAll().catch(() => undefined);
  }, [access]);
}
