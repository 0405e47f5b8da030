import { MINUTE_MS, SECOND_MS } from '@smart-mattress/domain';
import type { FastifyBaseLogger } from 'fastify';

import type { Context } from '../context';
import { endLease, postponeJob, takeJob, type Task } from './jobs';
import { listDueJobs, type DueJob } from './queries';
import { COACH_KEY } from './service';
import type { ModelOptions, ModelWriter } from './writers/modelWriter';

/** Jobs also fall due by the clock alone, with no wake-up. */
const LOOK_EVERY = { ms: SECOND_MS, onHangUp(): void {} };
const JOBS_PER_LOOK = 50;
const MODEL_CALLS_AT_ONCE = 4;
const MODEL_TIMEOUT_MS = MINUTE_MS;
const LEASE_MARGIN_MS = 30 * SECOND_MS;

/** Works through the comment jobs until the server closes. Returns how to wait for its end. */
export async function startCoach(
  context: Context,
  log: FastifyBaseLogger,
  model?: ModelOptions,
): Promise<() => Promise<void>> {
  const { db, now, wakeups } = context;
  const modelWriter = model && (await import('./writers/modelWriter')).createModelWriter(model);
  const timeoutMs = model?.timeoutMs ?? MODEL_TIMEOUT_MS;
  const calls = new Map<AbortController, Promise<void>>();
  const logFailure = (error: Error): void =>
    log.warn({ stack: error.stack }, 'a comment job failed');

  const isBusy = (): boolean => calls.size >= MODEL_CALLS_AT_ONCE;

  async function askModel(writer: ModelWriter, task: Task, call: AbortController): Promise<void> {
    const timer = setTimeout(() => call.abort(), timeoutMs);
    const outcome = await writer(task.outline, task.locale, call.signal).catch((error: Error) => {
      if (wakeups.isClosing) return 'interrupted' as const;
      const cause = call.signal.aborted ? 'time-out' : error.message;
      log.warn({ cause }, 'the model gave no comment');
      return 'failed' as const;
    });
    clearTimeout(timer);
    await endLease(context, task, outcome).catch(logFailure);
    calls.delete(call);
    wakeups.wake(COACH_KEY);
  }

  /** Never waits for the model, so that a report's notification cannot queue behind it. */
  async function work(job: DueJob): Promise<void> {
    if (job.isQueued && isBusy()) return;
    const state = modelWriter && { leaseMs: timeoutMs + LEASE_MARGIN_MS, isBusy: isBusy() };
    const task = await takeJob(context, job, state);
    if (!task || !modelWriter) return;
    const call = new AbortController();
    if (wakeups.isClosing) call.abort();
    calls.set(call, askModel(modelWriter, task, call));
  }

  async function workOnDueJobs(): Promise<void> {
    const due = await wakeups.waitForNews(COACH_KEY, LOOK_EVERY, async () => {
      const answer = await listDueJobs(db, now(), JOBS_PER_LOOK, !isBusy());
      return { answer, isNews: answer.length > 0 };
    });
    for (const night of due) {
      if (wakeups.isClosing) return;
      await work(night).catch((error: Error) => {
        if (context.isOutage(error)) throw error;
        logFailure(error);
        return postponeJob(context, night);
      });
    }
  }

  async function run(): Promise<void> {
    while (!wakeups.isClosing) {
      await workOnDueJobs().catch((error: Error) => {
        logFailure(error);
        return wakeups.waitForNews(COACH_KEY, LOOK_EVERY, async () => ({
          answer: null,
          isNews: false,
        }));
      });
    }
  }

  const running = run();
  return async () => {
    wakeups.close();
    for (const call of calls.keys()) call.abort();
    await running;
    await Promise.all(calls.values());
  };
}
