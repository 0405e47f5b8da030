import type { CheckInRequest } from '@smart-mattress/contract';

import type { QueuedEdit } from '@/storage/outbox';
import type { EditKind } from '@/store/sendEdits';
import { syncNights } from '@/store/syncNights';

export const checkInEdits: EditKind<CheckInRequest & QueuedEdit> = {
  queue: 'checkIns',
  async send(signedIn, body, signal) {
    await signedIn.client('POST /checkins', { body, signal });
    await syncNights(signedIn, signal);
  },
};
