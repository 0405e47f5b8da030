import type { ScheduleEvent } from '@smart-mattress/contract';
import type { Instant, ScheduleType } from '@smart-mattress/domain';

export interface HistoryTables {
  scheduleEvents: Omit<ScheduleEvent, 'at'> & { linkId: string; type: ScheduleType; at: Instant };
}
