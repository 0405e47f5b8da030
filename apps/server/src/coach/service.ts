import type {
  CoachComment,
  CommentsPage,
  CommentsQuery,
  SessionSummary,
} from '@smart-mattress/contract';
import { reportDueAt, shiftDate, toIso, type Instant, type Night } from '@smart-mattress/domain';

import { lockAccount } from '../accounts/queries';
import { announce } from '../changes/announce';
import type { Context } from '../context';
import type { CommentRow, Trx } from '../db/schema';
import { wakeOnCommit } from '../db/store';
import { digestOf } from '../hashing';
import { requireDateCursor } from '../http/requireDateCursor';
import { bringUpToDate, HISTORY_NIGHTS } from './outlines';
import { deleteNight, endPauses, findComment, findJob, insertJob } from './queries';
import { listComments, listFirstJobs, markForCheck, type NightKey } from './queries';

/** The wake-up key that every process's worker waits on. */
export const COACH_KEY = 'coach';
const MAX_PENDING_LISTED = 100;

/** Changes with the scored session's epochs, and with the sleep that other sessions add to it. */
function digestOfSubject({ scored, asleepMin }: Night<SessionSummary>): string | undefined {
  if (!scored || scored.asleepMin === asleepMin) return scored?.digest;
  return digestOf(scored.digest, asleepMin);
}

/**
 * Has the comments that rest on a changed night or rating checked when they are next read. The
 * night's own, and any that a model worded, are also written again. The account is locked.
 */
export async function requestRewrites(trx: Trx, changed: NightKey, now: Instant): Promise<void> {
  for (const comment of await markForCheck(trx, changed, HISTORY_NIGHTS)) {
    if (comment.source === 'model' || comment.nightOf === changed.nightOf) {
      await insertJob(trx, comment, now);
      wakeOnCommit(trx, COACH_KEY);
    }
  }
  announce(trx, changed.ownerId, ['comments']);
}

/** For a night that has changed. The account is locked. */
export async function requestComment(
  trx: Trx,
  ownerId: string,
  slept: Night<SessionSummary>,
  now: Instant,
): Promise<void> {
  const { nightOf, scored } = slept;
  const night = { ownerId, nightOf };
  await requestRewrites(trx, night, now);

  const sessionDigest = digestOfSubject(slept);
  const subject = (await findComment(trx, night)) ?? (await findJob(trx, night));
  if (subject?.sessionId === scored?.id && subject?.sessionDigest === sessionDigest) return;
  if (subject) {
    await deleteNight(trx, 'comments', night);
    await deleteNight(trx, 'commentJobs', night);
  }
  if (scored && sessionDigest) {
    const readyAt = Math.max(now, reportDueAt(slept)!);
    await insertJob(trx, { ...night, sessionId: scored.id, sessionDigest }, readyAt);
    wakeOnCommit(trx, COACH_KEY);
  }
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

/** Has the worker store what a read has had to work out, so that later reads need not. */
async function requestStoring({ write, now }: Context, checked: CommentRow[]): Promise<void> {
  await write(async (trx) => {
    await lockAccount(trx, checked[0]!.ownerId);
    for (const night of checked.slice(0, HISTORY_NIGHTS)) {
      const comment = await findComment(trx, night);
      if (comment?.needsCheck) await insertJob(trx, comment, now());
    }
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
  const jobs = await listFirstJobs(db, ownerId, MAX_PENDING_LISTED);
  const rows = await listComments(db, ownerId, cursor ? shiftDate(cursor, -1) : until, limit + 1);
  const comments = (await bringUpToDate(db, ownerId, rows.slice(0, limit))).map(toComment);
  const pending = jobs.filter((job) => !rows.some(({ nightOf }) => nightOf === job.nightOf));

  if (pending.some(({ dueAt }) => dueAt <= now())) wakeups.wake(COACH_KEY);
  if (
    pending.some(({ attempts, claim, dueAt }) => attempts > 0 && claim === null && dueAt > now())
  ) {
    // The pause ends by itself, so a read need not fail with this write.
    await retryNow(context, ownerId).catch(() => undefined);
  }
  const checked = rows.filter(({ needsCheck }) => needsCheck);
  if (checked.length > 0) await requestStoring(context, checked).catch(() => undefined);
  return {
    comments,
    pendingSessionIds: pending.map(({ sessionId }) => sessionId),
    pendingNights: pending.map(({ nightOf }) => nightOf),
    next: rows.length > limit ? rows[limit - 1]!.nightOf : null,
  };
}
