import type { ScheduleEvent } from '@smart-mattress/contract';
import type { AskedRun, ReportedRun } from '@smart-mattress/domain';

export interface EventRow extends Omit<ReportedRun, 'hasStarted'> {
  linkId: string;
  id: string;
  kind: ScheduleEvent['kind'];
}

export interface HistoryTables {
  scheduleEvents: EventRow;
  /** Past runs of schedules that have changed since, or whose held copy has. */
  askedRuns: AskedRun & { linkId: string };
}
