import { randomUUID } from 'node:crypto';

import { MINUTE_MS, SECOND_MS, type Instant } from '@smart-mattress/domain';

import { lockAccount } from '../accounts/queries';
import { announce } from '../changes/announce';
import type { Context } from '../context';
import type { CommentJobRow, Trx } from '../db/schema';
import { notifyReportReady } from '../notifications/service';
import {
  deleteNight,
  findJob,
  hasNewerNights,
  insertComment,
  readBrief,
  updateJob,
  type NightKey,
} from './queries';
import { builtInWriter } from './writers/builtInWriter';
import type { Brief, Draft } from './writers/writer';

/** The pause after each failed call to the model. After the last, the built-in writer steps in. */
const PAUSES_MS = [10 * SECOND_MS, 30 * SECOND_MS, 0];
/** A model that cannot keep up holds no comment back for longer than this. */
const MAX_WAIT_MS = 10 * MINUTE_MS;
/** Of a long backfill, the model is asked about this many of the newest nights. */
const MODEL_NIGHTS = 31;

/** A job leased to one call to the model. */
export interface Lease {
  job: CommentJobRow;
  brief: Brief;
}

async function finish(trx: Trx, { job, brief }: Lease, draft: Draft, now: Instant): Promise<void> {
  const { ownerId, nightOf, sessionId, sessionDigest } = job;
  const { tone, locale } = brief.facts;
  await deleteNight(trx, 'commentJobs', job);
  await insertComment(trx, {
    ownerId,
    nightOf,
    sessionId,
    sessionDigest,
    tone,
    locale,
    ...draft,
    topics: JSON.stringify(draft.topics),
    createdAt: now,
  });
  await announce(trx, ownerId, ['comments']);
}

async function suitsModel(trx: Trx, job: CommentJobRow, now: Instant): Promise<boolean> {
  if (job.attempts >= PAUSES_MS.length || now - job.readyAt >= MAX_WAIT_MS) return false;
  return !(await hasNewerNights(trx, job, MODEL_NIGHTS));
}

/**
 * Takes a job if it is still due; the account's lock lets only one process do so. It is leased for
 * the model when `leaseMs` is given and the job suits it, and is otherwise written on the spot.
 */
export function takeJob(
  { write, now }: Context,
  night: NightKey,
  leaseMs?: number,
): Promise<Lease | null> {
  return write(async (trx) => {
    const { locale } = await lockAccount(trx, night.ownerId);
    const job = await findJob(trx, night);
    if (!job || job.dueAt > now()) return null;
    await notifyReportReady(trx, job, now());
    const brief = await readBrief(trx, job, locale);
    if (leaseMs === undefined || !(await suitsModel(trx, job, now()))) {
      await finish(trx, { job, brief }, await builtInWriter(brief), now());
      return null;
    }
    const changes = { attempts: job.attempts + 1, claim: randomUUID(), dueAt: now() + leaseMs };
    await updateJob(trx, job, changes);
    return { job: { ...job, ...changes }, brief };
  });
}

/** Does nothing if the session has changed meanwhile, or the lease has passed to another call. */
export function endLease(
  { write, now }: Context,
  lease: Lease,
  outcome: Draft | 'failed' | 'interrupted',
): Promise<void> {
  const { job } = lease;
  return write(async (trx) => {
    await lockAccount(trx, job.ownerId);
    if ((await findJob(trx, job))?.claim !== job.claim) return;
    if (typeof outcome === 'object') return finish(trx, lease, outcome, now());
    await updateJob(
      trx,
      job,
      outcome === 'failed'
        ? { claim: null, dueAt: now() + PAUSES_MS[job.attempts - 1]! }
        : { claim: null, dueAt: now(), attempts: job.attempts - 1 },
    );
  });
}

/** Moves a job that cannot be done out of the others' way for a while. */
export function postponeJob({ write, now }: Context, night: NightKey): Promise<void> {
  return write((trx) => updateJob(trx, night, { dueAt: now() + MINUTE_MS }));
}
