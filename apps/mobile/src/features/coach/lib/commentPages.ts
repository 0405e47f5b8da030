import type { CoachComment, CommentsPage } from '@smart-mattress/contract';
import type { LocalDate } from '@smart-mattress/domain';

import { getComments } from '@/api/comments';
import type { Member } from '@/store/member';
import { LOCAL } from '@/store/queryKeys';
import { refresh } from '@/store/refresh';

export const PAGE_SIZE = 30;
export const LIST_KEY = [LOCAL, 'comments'] as const;

export async function fetchPage(
  { client, comments }: Member,
  until?: LocalDate,
  signal?: AbortSignal,
): Promise<CommentsPage> {
  const page = await getComments(client, { until, limit: PAGE_SIZE }, signal);
  await comments.savePage(until, page);
  return page;
}

function idsOf(comments: CoachComment[]): string {
  return comments.map(({ id }) => id).join();
}

/** Answers from the cache if it can, and has the list read again if the server then differs. */
export async function readPage(
  member: Member,
  until: LocalDate | undefined,
): Promise<CoachComment[]> {
  const cached = await member.comments.read(until, PAGE_SIZE);
  if (cached.length === 0) return (await fetchPage(member, until)).comments;
  // `useLatestComments` keeps the newest page in step. A failure here is told by the banner.
  if (until !== undefined) {
    fetchPage(member, until).then(
      ({ comments }) => {
        if (idsOf(comments) !== idsOf(cached)) void refresh(member.queries, LIST_KEY);
      },
      () => undefined,
    );
  }
  return cached;
}
