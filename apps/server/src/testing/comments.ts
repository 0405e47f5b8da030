import { vi } from 'vitest';

import type { Caller } from './client';

export const WAIT_OPTIONS = { timeout: 20_000, interval: 20 };

/** The member's comments, once none is on its way. */
export function settledComments(member: Caller) {
  return vi.waitFor(async () => {
    const { status, body } = await member.call('GET', '/comments?limit=1000');
    if (status !== 200) throw new Error(`GET /comments still answers ${status}`);
    return body.comments as any[];
  }, WAIT_OPTIONS);
}
