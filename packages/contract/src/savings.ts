import { z } from 'zod';

import { cursor, id, instant, localDate } from './primitives';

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
