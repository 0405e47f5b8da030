import { STAGES } from '@smart-mattress/domain';
import { z } from 'zod';

import { cursor, id, instant, localDate, pageQuery, utcOffsets } from './primitives';
import type { RouteTable } from './route';

export const sessionSummary = z.object({
  id,
  deviceId: id,
  nightOf: localDate,
  inBedAt: instant,
  outOfBedAt: instant,
  inBedMin: z.int(),
  asleepMin: z.int(),
  deepMin: z.int(),
  onsetMin: z.int(),
  missingMin: z.int(),
  awakenings: z.int(),
  cycles: z.int(),
  /** `[start, end)` in epochs from `inBedAt`. */
  cycleBounds: z.array(z.tuple([z.int(), z.int()])),
  /** Null, as is `points`, when the session is not the night's scored one. */
  score: z.int().nullable(),
  points: z.int().nullable(),
  timeZone: z.string(),
  utcOffsets,
  simulated: z.boolean(),
  /** Changes whenever the epochs do, so that a cache knows when its copy is stale. */
  digest: z.string(),
});
export type SessionSummary = z.infer<typeof sessionSummary>;

const packedEpochs = z.object({ stages: z.string(), movement: z.array(z.int()) });
export type PackedSession = SessionSummary & z.infer<typeof packedEpochs>;

/** Epochs that the sensor missed are left out. */
const fullEpochs = z.array(z.object({ t: instant, stage: z.enum(STAGES), movement: z.int() }));

export const session = sessionSummary.extend({
  ...packedEpochs.partial().shape,
  epochs: fullEpochs.optional(),
});
export type Session = z.infer<typeof session>;

export const MAX_SPAN_DAYS = { full: 62, packed: 366, none: 7320 } as const;

export const sessionsQuery = z.object({
  from: localDate,
  to: localDate,
  epochs: z.enum(['full', 'packed', 'none']).default('full'),
});
export const sessionList = z.object({ sessions: z.array(session) });

/** Nights changed since a cursor, oldest change first. Each replaces the caller's copy whole. */
export const sessionChanges = z.object({
  nights: z.array(z.object({ nightOf: localDate, sessions: z.array(sessionSummary) })),
  cursor,
  more: z.boolean(),
  /** This page starts the history over, so whatever the caller held before it is void. */
  fromStart: z.boolean(),
  /** As of this page. When `more` is false, it is the sum of the points of all the nights given. */
  balance: z.int(),
});
export type SessionChanges = z.infer<typeof sessionChanges>;

export const SESSION_ROUTES = {
  'GET /sessions': {
    summary: 'The sessions of a range of nights',
    access: 'member',
    query: sessionsQuery,
    answer: sessionList,
    isCompressed: true,
  },
  'GET /sessions/changes': {
    summary: 'The nights that changed since a cursor, and the balance',
    access: 'member',
    query: pageQuery,
    answer: sessionChanges,
    isCompressed: true,
  },
} satisfies RouteTable;
