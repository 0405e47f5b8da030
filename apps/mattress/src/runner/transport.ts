import { errorBody, syncAnswer } from '@smart-mattress/contract';
import type { SyncAnswer, SyncRequest } from '@smart-mattress/contract';
import { SECOND_MS } from '@smart-mattress/domain';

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
  upload(recordingJson: string, signal: AbortSignal): Promise<void>;
}

export function httpTransport(serverUrl: string, secret: string): Transport {
  const base = serverUrl.replace(/\/+$/, '');

  async function post(
    path: string,
    body: string,
    wait: number,
    stop: AbortSignal,
  ): Promise<string> {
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
      if (response.ok) return await response.text();
      const refusal = errorBody.safeParse(await response.json().catch(() => null));
      // A page from a proxy or a Wi-Fi portal says nothing about what was sent.
      if (!refusal.success) throw new Error(`HTTP ${response.status}, not from a mattress server`);
      throw new Refusal(response.status, refusal.data.message);
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    async sync(request, wait, signal) {
      const text = await post(
        `/controller/sync?wait=${wait}`,
        JSON.stringify(request),
        wait,
        signal,
      );
      return syncAnswer.parse(JSON.parse(text));
    },
    async upload(recordingJson, signal) {
      await post('/controller/recordings', recordingJson, 0, signal);
    },
  };
}
