import { localDate } from '@smart-mattress/contract';

import { invalidField } from '../ApiError';

/** For lists that are paged by night. */
export function requireDateCursor(cursor: string | undefined): void {
  if (cursor && !localDate.safeParse(cursor).success) {
    throw invalidField('cursor', 'must come from an earlier answer');
  }
}
