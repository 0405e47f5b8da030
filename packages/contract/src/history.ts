import { z } from 'zod';

import { id, instant, plainText } from './primitives';
import type { RouteTable } from './route';
import { scheduleType } from './schedules';

export const scheduleEvent = z.object({
  /** The controller's own, in any form. */
  id: plainText(200).min(1),
  scheduleId: id,
  kind: z.enum(['rang', 'warmed', 'missed']),
  /** The occurrence's set time. */
  at: instant,
});
export type ScheduleEvent = z.infer<typeof scheduleEvent>;

/** Newest first. */
export const scheduleHistory = z.object({
  events: z.array(scheduleEvent.extend({ type: scheduleType })),
});
export type ScheduleHistory = z.infer<typeof scheduleHistory>;

export const HISTORY_ROUTES = {
  'GET /schedules/history': {
    summary: 'What rang, warmed or was missed',
    access: 'member',
    answer: scheduleHistory,
  },
} satisfies RouteTable;
