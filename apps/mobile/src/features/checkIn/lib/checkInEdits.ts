import type { CheckInRequest } from '@smart-mattress/contract';

import type { QueuedEdit } from '@/storage/outbox';
import type { EditKind } from '@/store/sendEdits';

export const checkInEdits: EditKind<CheckInRequest & QueuedEdit> = {
  queue: 'checkIns',
  async send({ client }, body, signal) {
    await client('POST /checkins', { body, signal });
  },
};
