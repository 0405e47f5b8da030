import type { CorrectionEdit } from '@/storage/unsentNightEdits';

import type { EditKind } from './sendEdits';
import { syncNights } from './syncNights';

export const correctionEdits: EditKind<CorrectionEdit> = {
  queue: 'corrections',
  async send(signedIn, { sessionId, correction }, signal) {
    const { client } = signedIn;
    const params = { id: sessionId };
    if (correction)
      await client('PUT /sessions/:id/correction', { params, body: correction, signal });
    else await client('DELETE /sessions/:id/correction', { params, signal });
    await syncNights(signedIn, signal);
  },
  replaces: (later, refused) => later.sessionId === refused.sessionId,
};
