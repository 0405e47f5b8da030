import { useCheckInSender } from '@/features/checkIn/lib/useCheckInSender';
import { useNotifications } from '@/features/notifications/lib/useNotifications';
import { useKeepSavings } from '@/features/savings/lib/useKeepSavings';
import { useScheduleSender } from '@/features/schedules/lib/useScheduleSender';

/** What goes on while an active member has a mattress, whatever the screen. */
export function LinkedWork(): null {
  useScheduleSender();
  useCheckInSender();
  useNotifications();
  useKeepSavings();
  return null;
}
