import { notifier } from '@/platform/notifier';
import type { Access } from '@/store/access';

import { cancelAlarms } from './scheduleAlarms';

/** After a sign-out, an unlink or a lapse the phone cannot know what the mattress holds. */
export async function clearNotificationsUnlessLinked(access: Access): Promise<void> {
  if (access === 'linked' || access === 'unknown') return;
  await Promise.allSettled([cancelAlarms(), notifier.dismissAll()]);
}
