import { TOPICS, type ChangesAnswer } from '@smart-mattress/contract';
import { isOnline, ONLINE_WINDOW_MS, toIso } from '@smart-mattress/domain';

import { ApiError } from '../ApiError';
import type { Context } from '../context';
import type { WaitLimit } from '../db/wakeups';
import { requireMembership } from '../requireMembership';
import { listVersions } from './queries';

/** A cursor is the version of each topic, then when the mattress was last seen. */
export function waitForChanges(
  context: Context,
  ownerId: string,
  cursor: string | undefined,
  waitLimit: WaitLimit,
): Promise<ChangesAnswer> {
  const known = cursor?.split('.') ?? [];
  return context.wakeups.waitForNews(ownerId, waitLimit, async () => {
    const rows = await listVersions(context.db, ownerId);
    const [account] = rows;
    if (!account) throw new ApiError('unauthenticated', 'The account has been closed');
    requireMembership(account);
    const now = context.now();
    const lastSeenAt = account.lastSeenAt ?? 0;
    const online = isOnline(account.lastSeenAt, now);
    const versions = TOPICS.map((topic) => {
      const version = rows.find((row) => row.topic === topic)?.version ?? 0;
      return `${version}${topic === 'device' && online ? 'on' : ''}`;
    });
    const topics = TOPICS.filter((_, index) => versions[index] !== known[index]);
    const isNews = topics.length > 0;
    // A heartbeat is reported, but is no reason to answer early.
    if (!topics.includes('device') && known[TOPICS.length] !== `${lastSeenAt}`)
      topics.push('device');
    return {
      answer: { topics, cursor: [...versions, lastSeenAt].join('.'), serverTime: toIso(now) },
      isNews,
      staleInMs: online ? Math.min(lastSeenAt - now, 0) + ONLINE_WINDOW_MS + 1 : undefined,
    };
  });
}
