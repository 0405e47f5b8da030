import type { RecordingStore, Shelf } from '../storage/recordings';

export function resend(store: RecordingStore, shelf: Shelf): void {
  for (const key of store.list(shelf)) store.move(key, shelf, 'unsent');
}

/**
 * A server that counts fewer stored uploads than it once did has been restored from a backup. It
 * gets every recording again, and tells from each one's plan whose it is.
 */
export function resendIfLost(store: RecordingStore, uploadCount: number): void {
  if (uploadCount >= store.loadUploadCount()) return;
  resend(store, 'sent');
  store.saveUploadCount(uploadCount);
}
