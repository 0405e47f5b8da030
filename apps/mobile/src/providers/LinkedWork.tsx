import { useCheckInSender } from '@/features/checkIn/lib/useCheckInSender';
import { useScheduleSender } from '@/features/schedules/lib/useScheduleSender';

/** What goes on while an active member has a mattress, whatever the screen. */
export function LinkedWork(): null {
  useScheduleSender();
  useCheckInSender();
  return null;
}
