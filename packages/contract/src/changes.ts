import { z } from 'zod';

import { cursor, instant, waitSeconds } from './primitives';
import type { RouteTable } from './route';

export const TOPICS = [
  'account',
  'device',
  'schedules',
  'history',
  'sessions',
  'savings',
  'comments',
  'notifications',
] as const;
export type Topic = (typeof TOPICS)[number];

export const changesQuery = z.object({ cursor: cursor.optional(), wait: waitSeconds });

/** What the phone should read again. Without a cursor, everything. */
export const changesAnswer = z.object({
  topics: z.array(z.enum(TOPICS)),
  cursor,
  serverTime: instant,
});
export type ChangesAnswer = z.infer<typeof changesAnswer>;

export const CHANGE_ROUTES = {
  'GET /changes': {
    summary: 'Wait until there is something to read again',
    access: 'member',
    query: changesQuery,
    answer: changesAnswer,
  },
} satisfies RouteTable;
