import type { CoachComment, CommentsPage, CommentsQuery } from '@smart-mattress/contract';
import { shiftDate, closesAt, toIso, type Instant } from '@smart-mattress/domain';

import { announce } from '../changes/announce';
import type { Context } from '../context';
import type { CommentRow, SessionRow, Trx } from '../db/schema';
import { wakeOnCommit } from '../db/store';
import { digestOf } from '../hashing';
import { requireDateCursor } from '../http/requireDateCursor';
import {
  deleteNight,
  endPauses,
  findSubject,
  insertJob,
  listComments,
  listJobs,
  type NightKey,
} from './queries';

/** The wake-up key that every process's worker waits on. */
export const COACH_KEY = 'coach';
const MAX_PENDING_LISTED = 100;

/** Asks for a new comment if the night's scored session is not the one commented on. The account is locked. */
export async function requestComment(
  trx: Trx,
  night: NightKey,
  scored: Pick<SessionRow, 'id' | 'digest' | 'outOfBedAt' | 'utcOffsets'> | null,
  now: Instant,
): Promise<void> {
  const subject = await findSubject(trx, night);
  if (subject?.sessionId === scored?.id && subject?.sessionDigest === scored?.digest) return;
  if (subject) {
    await deleteNight(trx, 'comments', night);
    await deleteNight(trx, 'commentJobs', night);
  }
  if (scored) {
    const readyAt = Math.max(now, closesAt(scored.outOfBedAt, JSON.parse(scored.utcOffsets)));
    await insertJob(trx, {
      ...night,
      sessionId: scored.id,
      sessionDigest: scored.digest,
      readyAt,
      dueAt: readyAt,
      attempts: 0,
      claim: null,
    });
    wakeOnCommit(trx, COACH_KEY);
  }
  await announce(trx, night.ownerId, ['comments']);
}

function toComment(row: CommentRow): CoachComment {
  const { sessionId, nightOf, text, summary, tone, locale, source } = row;
  const id = digestOf('comment', sessionId, row.sessionDigest);
  return {
    id,
    sessionId,
    nightOf,
    text,
    summary,
    tone,
    locale,
    source,
    createdAt: toIso(row.createdAt),
  };
}

async function retryNow({ write, now }: Context, ownerId: string): Promise<void> {
  await write(async (trx) => {
    await endPauses(trx, ownerId, now());
    wakeOnCommit(trx, COACH_KEY);
  });
}

export async function getComments(
  context: Context,
  ownerId: string,
  { cursor, limit, until }: CommentsQuery,
): Promise<CommentsPage> {
  const { db, now, wakeups } = context;
  requireDateCursor(cursor);
  // Jobs first: one that ends between the two reads is then in both lists, never in neither.
  const jobs = await listJobs(db, ownerId, MAX_PENDING_LISTED);
  const rows = await listComments(db, ownerId, cursor ? shiftDate(cursor, -1) : until, limit + 1);
  const comments = rows.slice(0, limit).map(toComment);
  const pending = jobs.filter((job) => !rows.some(({ nightOf }) => nightOf === job.nightOf));

  if (pending.some(({ dueAt }) => dueAt <= now())) wakeups.wake(COACH_KEY);
  if (
    pending.some(({ attempts, claim, dueAt }) => attempts > 0 && claim === null && dueAt > now())
  ) {
    // The pause ends by itself, so a read need not fail with this write.
    await retryNow(context, ownerId).catch(() => undefined);
  }
  return {
    comments,
    pendingSessionIds: pending.map(({ sessionId }) => sessionId),
    pendingNights: pending.map(({ nightOf }) => nightOf),
    next: rows.length > limit ? comments.at(-1)!.nightOf : null,
  };
}
