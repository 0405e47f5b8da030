import { useScheduleSender } from '@/features/schedules/lib/useScheduleSender';

/** What goes on while an active member has a mattress, whatever the screen. */
export function LinkedWork(): null {
  useScheduleSender();
  return null;
}
