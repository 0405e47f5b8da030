import type { AccountPatch } from '@smart-mattress/contract';

import type { QueuedEdit } from '@/storage/outbox';

import { ACCOUNT_KEY } from './queryKeys';
import { storeResult } from './refresh';
import type { EditKind } from './sendEdits';

/** The account's goal and language. */
export const accountEdits: EditKind<AccountPatch & QueuedEdit> = {
  queue: 'accountEdits',
  async send(signedIn, body, signal) {
    const account = await signedIn.client('PATCH /account', { body, signal });
    await storeResult(signedIn, ACCOUNT_KEY, account);
  },
};
