import { randomUUID } from 'node:crypto';

import type { Locale } from '@smart-mattress/contract';
import { MINUTE_MS, SECOND_MS, type Instant } from '@smart-mattress/domain';

import { lockAccount } from '../accounts/queries';
import { announce } from '../changes/announce';
import type { Context } from '../context';
import type { CommentJobRow, Trx } from '../db/schema';
import { notifyReportReady } from '../notifications/service';
import { digestOfOutline, readOutline } from './outlines';
import { deleteNight, findComment, findJob, hasNewerNights } from './queries';
import { insertComment, updateJob, type NightKey } from './queries';
import type { Outline } from './rules/outlineComment';
import { writeBuiltIn, type Wording } from './writers/builtInWriter';

/** The pause after each failed call to the model. After the last, the built-in writer steps in. */
const PAUSES_MS = [10 * SECOND_MS, 30 * SECOND_MS, 0];
/** A model that cannot keep up holds no comment back for longer than this. */
const MAX_WAIT_MS = 10 * MINUTE_MS;
/** Of a long backfill, the model is asked about this many of the newest nights. */
const MODEL_NIGHTS = 31;

/** A job, and what its comment is to say. */
export interface Task {
  job: CommentJobRow;
  outline: Outline;
  locale: Locale;
}

interface ModelState {
  leaseMs: number;
  /** Whether this process can make no more calls for now. */
  isBusy: boolean;
}

async function finish(
  trx: Trx,
  { job, outline }: Task,
  wording: Wording,
  now: Instant,
): Promise<void> {
  const { ownerId, nightOf, sessionId, sessionDigest } = job;
  // A read already gives the prepared sentences for a comment that has changed.
  const isNews = wording.source === 'model' || !(await findComment(trx, job));
  await deleteNight(trx, 'commentJobs', job);
  await deleteNight(trx, 'comments', job);
  await insertComment(trx, {
    ownerId,
    nightOf,
    sessionId,
    sessionDigest,
    createdAt: now,
    ...wording,
    outlineDigest: digestOfOutline(outline),
    needsCheck: 0,
  });
  if (isNews) announce(trx, ownerId, ['comments']);
}

async function suitsModel(trx: Trx, job: CommentJobRow, now: Instant): Promise<boolean> {
  if (job.attempts >= PAUSES_MS.length || now - job.readyAt >= MAX_WAIT_MS) return false;
  return !(await hasNewerNights(trx, job, MODEL_NIGHTS));
}

/** The words that need no call to the model, or null when it is to be asked. */
async function findWording(
  trx: Trx,
  { job, outline, locale }: Task,
  hasModel: boolean,
  now: Instant,
): Promise<Wording | null> {
  const stored = await findComment(trx, job);
  if (stored?.locale === locale && stored.outlineDigest === digestOfOutline(outline)) return stored;
  return hasModel && (await suitsModel(trx, job, now)) ? null : writeBuiltIn(outline, locale);
}

/**
 * Takes a job if it is still due; the account's lock lets only one process do so. The report is
 * announced at once. The comment is then written on the spot, queued, or leased for the model.
 */
export function takeJob(
  { write, now }: Context,
  night: NightKey,
  model?: ModelState,
): Promise<Task | null> {
  return write(async (trx) => {
    const { locale } = await lockAccount(trx, night.ownerId);
    const job = await findJob(trx, night);
    if (!job || job.dueAt > now()) return null;
    await notifyReportReady(trx, job, now());
    const task = { job, locale, outline: await readOutline(trx, job) };
    const wording = await findWording(trx, task, model !== undefined, now());
    if (wording) {
      await finish(trx, task, wording, now());
      return null;
    }
    if (!model || model.isBusy) {
      await updateJob(trx, job, { isQueued: 1 });
      return null;
    }
    const lease = { attempts: job.attempts + 1, claim: randomUUID(), dueAt: now() + model.leaseMs };
    await updateJob(trx, job, { ...lease, isQueued: 0 });
    return { ...task, job: { ...job, ...lease } };
  });
}

/** Does nothing if the session has changed meanwhile, or the lease has passed to another call. */
export function endLease(
  { write, now }: Context,
  task: Task,
  outcome: Wording | 'failed' | 'interrupted',
): Promise<void> {
  const { job } = task;
  return write(async (trx) => {
    const { locale } = await lockAccount(trx, job.ownerId);
    if ((await findJob(trx, job))?.claim !== job.claim) return;
    if (outcome === 'failed') {
      return updateJob(trx, job, { claim: null, dueAt: now() + PAUSES_MS[job.attempts - 1]! });
    }
    const isStillWanted =
      outcome !== 'interrupted' &&
      locale === task.locale &&
      digestOfOutline(await readOutline(trx, job)) === digestOfOutline(task.outline);
    if (isStillWanted) return finish(trx, task, outcome, now());
    await updateJob(trx, job, { claim: null, dueAt: now(), attempts: job.attempts - 1 });
  });
}

/** Moves a job that cannot be done out of the others' way for a while. */
export function postponeJob({ write, now }: Context, night: NightKey): Promise<void> {
  return write((trx) => updateJob(trx, night, { dueAt: now() + MINUTE_MS }));
}
