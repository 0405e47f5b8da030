import { MAX_WISH_POINTS } from '@smart-mattress/domain';
import { z } from 'zod';

import { awayRange } from './devices';
import { cursor, id, idParams, instant, localDate, name, pageQuery } from './primitives';
import type { RouteTable } from './route';

export const pointsEntry = z.object({
  id,
  ownerId: id,
  sessionId: id,
  nightOf: localDate,
  score: z.int(),
  points: z.int(),
  /** The night has a shorter session, such as a nap, that would have been scored on its own. */
  replacedShorter: z.boolean(),
  createdAt: instant,
});
export type PointsEntry = z.infer<typeof pointsEntry>;

export const pointsPage = z.object({
  balance: z.int(),
  entries: z.array(pointsEntry),
  next: cursor.nullable(),
});
export type PointsPage = z.infer<typeof pointsPage>;

const wishRequest = z.object({
  name,
  points: z.int().min(1).max(MAX_WISH_POINTS),
  /** The first night that counts. Left out, it stays as it is; a new wish begins with tonight. */
  from: localDate.nullish(),
});
export type WishRequest = z.infer<typeof wishRequest>;

const wish = z.object({
  id,
  name: z.string(),
  points: z.int(),
  from: localDate,
  /** Stops at `points`, and leaves out provisional points. */
  saved: z.int(),
  reachedOn: localDate.nullable(),
});

/** What the ledger is measured against. Every list is oldest first. */
export const savingsTerms = z.object({
  /** A goal holds from its month (`YYYY-MM`) until the next one's; null is no goal. */
  goals: z.array(z.object({ month: z.string(), points: z.int().nullable() })),
  /** Past and planned. A range holds the nights from `from` up to, but not with, `to`. */
  away: z.array(awayRange),
  /** Nights that the sleeper marked afterwards as spent away. */
  markedAway: z.array(awayRange),
  wishes: z.array(wish),
});
export type SavingsTerms = z.infer<typeof savingsTerms>;

export const SAVINGS_ROUTES = {
  'GET /points': {
    summary: 'The balance and its entries, newest night first',
    access: 'member',
    query: pageQuery,
    answer: pointsPage,
  },
  'GET /savings': {
    summary: 'The monthly goals, away ranges and wishes that savings are measured against',
    access: 'member',
    answer: savingsTerms,
  },
  'PUT /savings/wishes/:id': {
    summary: 'Make or change a wish',
    access: 'member',
    params: idParams,
    body: wishRequest,
    answer: wish,
  },
  'DELETE /savings/wishes/:id': {
    summary: 'Delete a wish',
    access: 'member',
    params: idParams,
  },
  'PATCH /savings/away': {
    summary: 'Mark past nights as spent away, or take that back',
    access: 'member',
    body: awayRange.extend({ isAway: z.boolean() }),
  },
} satisfies RouteTable;
