import { RUN_CAUSES, RUN_ENDINGS, RUN_OUTCOMES } from '@smart-mattress/domain';
import { z } from 'zod';

import { id, instant, plainText } from './primitives';
import type { RouteTable } from './route';
import { scheduleType } from './schedules';

const bareEvent = z.object({
  /** The controller's own, in any form. */
  id: plainText(200).min(1),
  scheduleId: id,
  kind: z.enum(['rang', 'warmed', 'missed']),
  /** The occurrence's set time. */
  at: instant,
});

const runDetail = z.object({
  type: scheduleType,
  label: plainText(200).nullable(),
  startedAt: instant.nullable(),
  endedAt: instant.nullable(),
  /** Why it began early or late, or was missed. */
  cause: z.enum(RUN_CAUSES).nullable(),
  snoozes: z.int32().min(0),
});

/** Sent when a run starts or is missed, and again under the same id when it ends. */
export const scheduleEvent = bareEvent.extend({
  ...runDetail.partial().shape,
  ending: z.enum(RUN_ENDINGS).nullish(),
});
export type ScheduleEvent = z.infer<typeof scheduleEvent>;

/** Newest first. */
const scheduleHistory = z.object({ events: z.array(bareEvent.extend({ type: scheduleType })) });
export type ScheduleHistory = z.infer<typeof scheduleHistory>;

export const historyRun = runDetail.extend({
  scheduleId: id,
  at: instant,
  outcome: z.enum(RUN_OUTCOMES),
  /** False for a run of an earlier setting that the mattress still held. */
  wasAsked: z.boolean(),
});
export type HistoryRun = z.infer<typeof historyRun>;

export const HISTORY_ROUTES = {
  'GET /history': {
    summary: 'What became of each alarm and warm-up, newest first',
    access: 'member',
    query: z.object({ from: instant.optional(), to: instant.optional() }),
    answer: z.object({ runs: z.array(historyRun) }),
  },
  'GET /schedules/history': {
    summary: 'What the controller reported as rung, warmed or missed',
    access: 'member',
    answer: scheduleHistory,
  },
} satisfies RouteTable;
