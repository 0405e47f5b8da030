import type { ScheduleEdit } from '@/features/schedules/lib/outbox/edits';
import type { Outbox } from '@/storage/outbox';
import { usePreferences } from '@/store/preferences';

/** Opens the offer of alarm notifications when an alarm is first saved. Returns the way to stop. */
export function offerAtFirstAlarm(outbox: Outbox): () => void {
  return outbox.queues.subscribe(() => {
    const hasAlarm = outbox
      .read<ScheduleEdit>('scheduleEdits')
      .some(({ fields }) => fields?.type === 'alarm' && fields.enabled);
    const { alarmOffer, notifications } = usePreferences.getState();
    if (hasAlarm && alarmOffer === 'unmade' && !notifications.alarm) {
      usePreferences.setState({ alarmOffer: 'open' });
    }
  });
}
