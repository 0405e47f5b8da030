import { ERROR_STATUS } from '@smart-mattress/contract';

import type { RecordingStore } from '../storage/recordings';
import { Refusal, type Transport } from './transport';

export interface UploadResult {
  key: string;
  /** The server's reason when the recording was set aside, otherwise null. */
  refusal: string | null;
  /** It began between two links, so the server kept it for nobody. */
  isOwnerless: boolean;
}

/** Faults of the recording itself, which no retry mends. */
const FINAL_STATUSES: number[] = [ERROR_STATUS.invalid_request, ERROR_STATUS.too_large];

/** Sends the unsent recordings, oldest first. When it rejects, the rest are still unsent. */
export async function uploadRecordings(
  store: RecordingStore,
  transport: Transport,
  signal: AbortSignal,
  onResult?: (result: UploadResult) => void,
): Promise<void> {
  for (const key of store.list('unsent')) {
    let refusal: string | null = null;
    let isOwnerless = false;
    try {
      const { outcome } = await transport.upload(store.readUnsent(key), signal);
      isOwnerless = outcome === 'ownerless';
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      if (error.status === ERROR_STATUS.not_linked) return;
      if (!FINAL_STATUSES.includes(error.status)) throw error;
      refusal = error.message;
    }
    store.move(key, refusal === null ? 'sent' : 'refused');
    onResult?.({ key, refusal, isOwnerless });
  }
}
