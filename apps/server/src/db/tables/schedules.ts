import type { Instant, ScheduleType } from '@smart-mattress/domain';

import type { Json } from './columns';

export interface ScheduleRow {
  ownerId: string;
  id: string;
  type: ScheduleType;
  /** The schedule as it stands in the plan, with its revision. */
  item: Json;
  updatedAt: Instant;
}

export interface ScheduleTables {
  schedules: ScheduleRow;
  /** `type` is null for an id that was deleted before it was created. */
  deletedSchedules: { ownerId: string; id: string; linkId: string; type: ScheduleType | null };
  scheduleEdits: { ownerId: string; scheduleId: string; editId: string };
}
