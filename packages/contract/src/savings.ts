import { z } from 'zod';

import { awayRange } from './devices';
import { cursor, id, instant, localDate, pageQuery } from './primitives';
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

/** What the ledger is measured against. Both lists are oldest first. */
export const savingsTerms = z.object({
  /** A goal holds from its month (`YYYY-MM`) until the next one's; null is no goal. */
  goals: z.array(z.object({ month: z.string(), points: z.int().nullable() })),
  /** Past and planned. A range holds the nights from `from` up to, but not with, `to`. */
  away: z.array(awayRange),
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
    summary: 'The monthly goals and away ranges that savings are measured against',
    access: 'member',
    answer: savingsTerms,
  },
} satisfies RouteTable;
