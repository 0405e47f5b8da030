import { errorBody, recordingReceipt, syncAnswer } from '@smart-mattress/contract';
import type { RecordingReceipt, SyncAnswer, SyncRequest } from '@smart-mattress/contract';
import { SECOND_MS } from '@smart-mattress/domain';
import type { z } from 'zod';

const TIMEOUT_SECONDS = 10;

/** The server answered, and not with success. */
export class Refusal extends Error {
  readonly status: number;

  constructor(status: number, message: string) {
    super(message);
    this.status = status;
  }
}

/** Each call rejects with a `Refusal`, or with whatever kept the answer from coming. */
export interface Transport {
  sync(request: SyncRequest, waitSeconds: number, signal: AbortSignal): Promise<SyncAnswer>;
  upload(recordingJson: string, signal: AbortSignal): Promise<RecordingReceipt>;
}

export function httpTransport(serverUrl: string, secret: string): Transport {
  const base = serverUrl.replace(/\/+$/, '');

  async function post<Answer>(
    schema: z.ZodType<Answer>,
    path: string,
    body: string,
    wait: number,
    stop: AbortSignal,
  ): Promise<Answer> {
    const deadline = new AbortController();
    const timer = setTimeout(
      () => deadline.abort(new Error('no answer in time')),
      (wait + TIMEOUT_SECONDS) * SECOND_MS,
    );
    try {
      const response = await fetch(base + path, {
        method: 'POST',
        headers: { authorization: `Bearer ${secret}`, 'content-type': 'application/json' },
        body,
        redirect: 'error',
        signal: AbortSignal.any([stop, deadline.signal]),
      });
      const json: unknown = await response.json().catch(() => null);
      const answer = schema.safeParse(json);
      if (response.ok && answer.success) return answer.data;
      const refusal = errorBody.safeParse(json);
      // A page from a proxy or a Wi-Fi portal says nothing about what was sent.
      if (!refusal.success) throw new Error(`HTTP ${response.status}, not from a mattress server`);
      throw new Refusal(response.status, refusal.data.message);
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    sync: (request, wait, signal) =>
      post(syncAnswer, `/controller/sync?wait=${wait}`, JSON.stringify(request), wait, signal),
    upload: (recordingJson, signal) =>
      post(recordingReceipt, '/controller/recordings', recordingJson, 0, signal),
  };
}
