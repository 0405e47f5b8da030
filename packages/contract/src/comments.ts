import { z } from 'zod';

import { cursor, id, instant, locale, localDate, pageQuery } from './primitives';
import type { RouteTable } from './route';

export const coachComment = z.object({
  id,
  sessionId: id,
  nightOf: localDate,
  text: z.string(),
  /** The short form, for Home. */
  summary: z.string(),
  tone: z.enum(['praise', 'advice']),
  locale,
  /** Who wrote it: the operator's language model, or the built-in writer. */
  source: z.enum(['model', 'rules']),
  createdAt: instant,
});
export type CoachComment = z.infer<typeof coachComment>;

/** `until` starts the list at that night. */
export const commentsQuery = pageQuery.extend({ until: localDate.optional() });
export type CommentsQuery = z.infer<typeof commentsQuery>;

export const commentsPage = z.object({
  comments: z.array(coachComment),
  pendingSessionIds: z.array(id),
  /** The nights of `pendingSessionIds`, in the same order, newest first. */
  pendingNights: z.array(localDate),
  next: cursor.nullable(),
});
export type CommentsPage = z.infer<typeof commentsPage>;

export const COMMENT_ROUTES = {
  'GET /comments': {
    summary: "The coach's comments, newest night first; 202 while any is on its way",
    access: 'member',
    query: commentsQuery,
    answer: commentsPage,
    otherStatus: 202,
  },
} satisfies RouteTable;
