import { STAGES } from '@smart-mattress/domain';
import { z } from 'zod';

import { cursor, id, idParams, instant, localDate, pageQuery, utcOffsets } from './primitives';
import type { RouteTable } from './route';

/** What follows from a session's epochs. */
const sessionFigures = z.object({
  inBedAt: instant,
  outOfBedAt: instant,
  inBedMin: z.int(),
  asleepMin: z.int(),
  deepMin: z.int(),
  onsetMin: z.int(),
  missingMin: z.int(),
  /** The part of `missingMin` before the first sleep. Above 0, `onsetMin` may be too low. */
  missingOnsetMin: z.int(),
  awakenings: z.int(),
  cycles: z.int(),
  /** `[start, end)` in epochs from `inBedAt`. */
  cycleBounds: z.array(z.tuple([z.int(), z.int()])),
  /** Changes whenever the epochs do, so that a cache knows when its copy is stale. */
  digest: z.string(),
});
export type SessionFigures = z.infer<typeof sessionFigures>;

const correction = z.object({ excluded: z.boolean(), from: instant, to: instant }).partial();

const correctionRequest = z.object({
  excluded: z.boolean().nullish(),
  from: instant.nullish(),
  to: instant.nullish(),
});
export type CorrectionRequest = z.infer<typeof correctionRequest>;

/** A corrected session's figures are those of the part kept. */
export const sessionSummary = z.object({
  id,
  deviceId: id,
  nightOf: localDate,
  ...sessionFigures.shape,
  /** Null, as is `points`, when the session is not the night's scored one. */
  score: z.int().nullable(),
  points: z.int().nullable(),
  timeZone: z.string(),
  utcOffsets,
  /** The day after its night is a public holiday. */
  beforeHoliday: z.boolean(),
  simulated: z.boolean(),
  correction: correction.nullable(),
  /** The figures that undoing the trim would bring back. Null when nothing is cut off. */
  recorded: sessionFigures.nullable(),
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

export const MAX_SPAN_DAYS = { full: 62, packed: 366, recorded: 366, none: 7320 } as const;

export const sessionsQuery = z.object({
  from: localDate,
  to: localDate,
  /** `recorded` is as `packed`, with the epochs that a trim cuts off too. */
  epochs: z.enum(['full', 'packed', 'recorded', 'none']).default('full'),
});
export const sessionList = z.object({ sessions: z.array(session) });

/** Nights changed since a cursor, oldest change first. Each replaces the caller's copy whole. */
export const sessionChanges = z.object({
  nights: z.array(
    z.object({
      nightOf: localDate,
      sessions: z.array(sessionSummary),
      /** The check-in of the morning after. A night may have one and no session. */
      rating: z.int().nullable(),
    }),
  ),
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
  'PUT /sessions/:id/correction': {
    summary: "Trim a session, or say whether it was the member's",
    access: 'member',
    params: idParams,
    body: correctionRequest,
    answer: session,
    isCompressed: true,
  },
  'DELETE /sessions/:id/correction': {
    summary: "Undo a session's correction",
    access: 'member',
    params: idParams,
  },
} satisfies RouteTable;
