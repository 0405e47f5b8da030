import { ERROR_STATUS, recordingUpload } from '@smart-mattress/contract';
import { DAY_MS, outOfBedAt, type Instant } from '@smart-mattress/domain';

import type { RecordingStore } from '../storage/recordings';
import { resendIfLost } from './resend';
import { Refusal, type Transport } from './transport';

export interface UploadResult {
  key: string;
  /** The server's reason when it refused the recording, otherwise null. */
  refusal: string | null;
  /** It was refused, and stays unsent for another try. */
  willRetry: boolean;
  /** The server could give it to nobody, and did not store it. */
  isOwnerless: boolean;
}

/** Refusals of this one recording, which do not keep the others from being sent. */
const RECORDING_FAULTS: number[] = [ERROR_STATUS.invalid_request, ERROR_STATUS.too_large];

/** Whether a sound recording ends late enough for a server with a slow clock to have refused it. */
function mayEndInTheFuture(json: string, serverTime: Instant): boolean {
  try {
    const { inBedAt, stages } = recordingUpload.parse(JSON.parse(json));
    return outOfBedAt({ inBedAt: Date.parse(inBedAt), stages }) > serverTime - DAY_MS;
  } catch {
    return false;
  }
}

/**
 * Sends the unsent recordings, oldest first. When it rejects, the rest are still unsent.
 * `serverTime` is the time that the server last gave, or 0.
 */
export async function uploadRecordings(
  store: RecordingStore,
  transport: Transport,
  serverTime: Instant,
  signal: AbortSignal,
  onResult?: (result: UploadResult) => void,
): Promise<void> {
  for (const key of store.list('unsent')) {
    const json = store.readUnsent(key);
    let refusal: string | null = null;
    let isOwnerless = false;
    try {
      const { outcome, uploadCount } = await transport.upload(json, signal);
      isOwnerless = outcome === 'ownerless';
      if (outcome === 'stored' && uploadCount !== undefined) {
        resendIfLost(store, uploadCount - 1);
        store.saveUploadCount(uploadCount);
      }
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      if (error.status === ERROR_STATUS.not_linked) return;
      if (!RECORDING_FAULTS.includes(error.status)) throw error;
      refusal = error.message;
    }
    const willRetry = refusal !== null && mayEndInTheFuture(json, serverTime);
    if (refusal === null) store.move(key, 'unsent', isOwnerless ? 'ownerless' : 'sent');
    else if (!willRetry) store.move(key, 'unsent', 'refused');
    onResult?.({ key, refusal, willRetry, isOwnerless });
  }
}
