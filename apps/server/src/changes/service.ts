import { TOPICS, type ChangesAnswer } from '@smart-mattress/contract';
import { isOnline, ONLINE_WINDOW_MS, toIso } from '@smart-mattress/domain';

import type { Context } from '../context';
import type { Patience } from '../db/wakeups';
import { requireMembership } from '../requireMembership';
import { readVersions } from './queries';

/** A cursor is a mark for each topic, then when the mattress was last seen. */
export function waitForChanges(
  context: Context,
  ownerId: string,
  cursor: string | undefined,
  patience: Patience,
): Promise<ChangesAnswer> {
  const known = cursor?.split('.') ?? [];
  return context.wakeups.waitForNews(ownerId, patience, async () => {
    const versions = await readVersions(context.db, ownerId);
    requireMembership(versions);
    const now = context.now();
    const lastSeenAt = versions.lastSeenAt ?? 0;
    const online = isOnline(versions.lastSeenAt, now);
    const marks = TOPICS.map(
      (topic) => `${versions[topic]}${topic === 'device' && online ? 'on' : ''}`,
    );
    const topics = TOPICS.filter((_, index) => marks[index] !== known[index]);
    const isNews = topics.length > 0;
    // A heartbeat is reported, but is no reason to answer early.
    if (!topics.includes('device') && known[TOPICS.length] !== `${lastSeenAt}`)
      topics.push('device');
    return {
      answer: { topics, cursor: [...marks, lastSeenAt].join('.'), serverTime: toIso(now) },
      isNews,
      staleInMs: online ? Math.min(lastSeenAt - now, 0) + ONLINE_WINDOW_MS + 1 : undefined,
    };
  });
}
